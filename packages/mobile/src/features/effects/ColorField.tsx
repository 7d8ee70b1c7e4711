import { parseColorHex } from '@seamlight/core';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import ColorPicker, { Panel3 } from 'reanimated-color-picker';
import { TextField } from '~/components/TextField';
import { usePlayback, useSettings } from '~/store/context';
import { useIsNarrowWindow } from '~/theme/use-window-size';

const WHEEL_SIZE = 132;
const PRESETS = [
  { name: 'White', colorHex: '#FFFFFF' },
  { name: 'Red', colorHex: '#FF0000' },
  { name: 'Green', colorHex: '#00FF40' },
  { name: 'Blue', colorHex: '#0060FF' },
];

/** The hue wheel, the hex field and a few presets, all for the one color in the settings. */
export function ColorField() {
  const colorHex = useSettings((state) => state.colorHex);
  const selectColor = usePlayback((state) => state.selectColor);
  // Typed text is shown only while the color is still the one that it left in place.
  const [typed, setTyped] = useState<{ text: string; colorHex: string } | null>(null);
  // The wheel animates to each new `value`, so it must not be given the colors of its own drag.
  const [colorAtDragStart, setColorAtDragStart] = useState<string | null>(null);
  const presets = useIsNarrowWindow() ? PRESETS.slice(0, -1) : PRESETS;
  const text = typed?.colorHex === colorHex ? typed.text : colorHex;

  function changeText(nextText: string) {
    const parsedHex = parseColorHex(nextText);
    setTyped({ text: nextText, colorHex: parsedHex ?? colorHex });
    if (parsedHex) selectColor(parsedHex);
  }

  function pickColor(pickedHex: string) {
    setTyped(null);
    selectColor(pickedHex.slice(0, '#RRGGBB'.length).toUpperCase());
  }

  return (
    <View className="flex-row gap-4">
      <ColorPicker
        value={colorAtDragStart ?? colorHex}
        thumbSize={28}
        thumbShape="ring"
        boundedThumb
        onChangeJS={({ hex }) => {
          setColorAtDragStart((startHex) => startHex ?? colorHex);
          pickColor(hex);
        }}
        onCompleteJS={({ hex }) => {
          setColorAtDragStart(null);
          pickColor(hex);
        }}
      >
        <Panel3
          accessibilityLabel="Hue wheel"
          adaptSpectrum
          style={{ width: WHEEL_SIZE, height: WHEEL_SIZE }}
        />
      </ColorPicker>
      <View className="flex-1 gap-1.5">
        <TextField
          label="Hex colour"
          value={text}
          error={parseColorHex(text) ? undefined : 'Use 3 or 6 hex digits, like #00FF88.'}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={changeText}
        />
        <View className="flex-row justify-between">
          {presets.map((preset) => (
            <Pressable
              key={preset.name}
              role="button"
              aria-label={preset.name}
              className="h-11 w-11 p-1 active:opacity-60"
              onPress={() => pickColor(preset.colorHex)}
            >
              <View
                className="flex-1 rounded-full border-2 border-border"
                style={{ backgroundColor: preset.colorHex }}
              />
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  );
}
