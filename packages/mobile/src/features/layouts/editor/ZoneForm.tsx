import {
  describeDirection,
  LED_COUNT_LIMITS,
  LED_INDEX_LIMITS,
  PART_NAMES,
  PARTS,
  setZonePart,
} from '@seamlight/core';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Chip } from '~/components/Chip';
import { FieldLabel } from '~/components/FieldLabel';
import { Notice } from '~/components/Notice';
import { NumberField } from '~/components/NumberField';
import { SegmentedControl } from '~/components/SegmentedControl';
import { TextField } from '~/components/TextField';
import { ShowOnJacket } from './ShowOnJacket';
import type { LayoutEditor } from './use-layout-editor';

const LIT_OPTIONS = [
  { value: true, label: 'Lit' },
  { value: false, label: 'Dark' },
];

export function ZoneForm({ editor, zoneIndex }: { editor: LayoutEditor; zoneIndex: number }) {
  const { replaceZone } = editor;
  const zone = editor.draft.zones[zoneIndex];
  const errors = editor.parsed.zoneFieldErrors[zoneIndex];
  const wiringErrors = editor.parsed.wiringErrors.filter(({ zoneIds }) => zoneIds.includes(zone.id));
  const directionOptions = [false, true].map((reversed) => ({
    value: reversed,
    label: describeDirection({ part: zone.part, reversed }),
  }));

  return (
    <>
      <View className="flex-row gap-2.5">
        <View className="flex-1">
          <NumberField
            label="Start index"
            text={zone.start}
            limits={LED_INDEX_LIMITS}
            error={errors.start}
            onChangeText={(start) => replaceZone({ ...zone, start })}
          />
        </View>
        <View className="flex-1">
          <NumberField
            label="LED count"
            text={zone.count}
            limits={LED_COUNT_LIMITS}
            error={errors.count}
            onChangeText={(count) => replaceZone({ ...zone, count })}
          />
        </View>
      </View>
      {wiringErrors.length > 0 && (
        <Notice kind="error" message={wiringErrors.map(({ message }) => message).join('\n')} />
      )}
      <ShowOnJacket zone={editor.parsed.wiring.zones[zoneIndex]} />
      <View className="gap-1.5">
        <FieldLabel>Part of the jacket</FieldLabel>
        <View role="radiogroup" aria-label="Part of the jacket" className="flex-row flex-wrap gap-1.5">
          {PARTS.map((part) => (
            <Chip
              key={part}
              label={PART_NAMES[part]}
              isSelected={part === zone.part}
              className="grow"
              onPress={() => replaceZone(setZonePart(zone, part))}
            />
          ))}
        </View>
      </View>
      <SegmentedControl
        label="LED numbers count up from"
        isLabelVisible
        options={directionOptions}
        value={zone.reversed}
        onChange={(reversed) => replaceZone({ ...zone, reversed })}
      />
      <SegmentedControl
        label="Dark zones stay off in every effect"
        isLabelVisible
        options={LIT_OPTIONS}
        value={zone.lit}
        onChange={(lit) => replaceZone({ ...zone, lit })}
      />
      <TextField
        label="Zone name"
        value={zone.name}
        error={errors.name}
        onChangeText={(name) => replaceZone({ ...zone, name })}
      />
      <Button
        label="Remove zone"
        icon={Trash}
        variant="subtle"
        onPress={() => editor.removeZone(zoneIndex)}
      />
    </>
  );
}
