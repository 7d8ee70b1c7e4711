import {
  getEffect,
  isArcadeCategory,
  isSameSelection,
  SAMPLE_LAYOUT,
  type EffectCategory,
} from '@seamlight/core';
import Power from 'lucide-react-native/icons/power';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { IconButton } from '~/components/IconButton';
import { Sheet } from '~/components/Sheet';
import { EffectSliders } from '~/features/effects/EffectSliders';
import { SaveFavouriteSheet } from '~/features/favourites/SaveFavouriteSheet';
import { selectController } from '~/store/connection-store';
import { useConnection, useDevices, useFavourites, useOutput, usePlayback } from '~/store/context';
import { SceneCaption } from './SceneCaption';
import { usePreviewLayout } from './use-preview-layout';

const CATEGORY_NAMES: Record<EffectCategory, string> = {
  'arcade-console': 'Arcade · Console',
  'arcade-game': 'Arcade · Game',
  theme: 'Theme',
  holiday: 'Holiday',
  basic: 'Basic',
  bike: 'Bike',
  live: 'Live',
};

export function EffectCaption() {
  const { haptics } = useDevices();
  const selection = useOutput((state) => state.selection);
  const isPowerOn = usePlayback((state) => state.isPowerOn);
  const setPower = usePlayback((state) => state.setPower);
  const isSaved = useFavourites(({ favourites }) =>
    favourites.some((other) => isSameSelection(other, selection)),
  );
  const isSample = usePreviewLayout() === SAMPLE_LAYOUT;
  const isLegacyBuild = useConnection((state) => selectController(state)?.isLegacyBuild);
  const [openSheet, setOpenSheet] = useState<'sliders' | 'save' | null>(null);

  const { name, category } = getEffect(selection.effectId);

  function getSubtitle(): string {
    if (!isPowerOn) return 'Lights off';
    if (isLegacyBuild && isArcadeCategory(category)) return 'Not on this jacket';
    return isSample ? SAMPLE_LAYOUT.name : CATEGORY_NAMES[category];
  }

  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SceneCaption title={name} subtitle={getSubtitle()}>
        <IconButton
          icon={SlidersHorizontal}
          label="Brightness and speed"
          variant="glass"
          onPress={() => setOpenSheet('sliders')}
        />
        <IconButton
          icon={Star}
          label="Save as favourite"
          variant="glass"
          isFilled={isSaved}
          onPress={() => setOpenSheet('save')}
        />
        <IconButton
          icon={Power}
          label="Lights"
          role="switch"
          aria-checked={isPowerOn}
          variant={isPowerOn ? 'glass' : 'accent'}
          onPress={() => {
            haptics.play('selection');
            setPower(!isPowerOn);
          }}
        />
      </SceneCaption>
      {openSheet === 'sliders' && (
        <Sheet title="Brightness and speed" isDimmed={false} onClose={closeSheet}>
          <EffectSliders />
        </Sheet>
      )}
      {openSheet === 'save' && <SaveFavouriteSheet onClose={closeSheet} />}
    </>
  );
}
