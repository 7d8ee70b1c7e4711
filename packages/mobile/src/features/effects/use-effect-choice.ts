import type { Effect } from '@seamlight/core';
import { useDevices, useOutput, usePlayback, useSettings } from '~/store/context';

/** What a row, a card or a button needs in order to offer `effect`. */
export function useEffectChoice({ id, takesColor }: Effect) {
  const { haptics } = useDevices();
  const selectEffect = usePlayback((state) => state.selectEffect);
  return {
    isSelected: useOutput(({ selection }) => selection.effectId === id),
    colorHex: useSettings((state) => (takesColor ? state.colorHex : null)),
    chooseEffect() {
      haptics.play('selection');
      selectEffect(id);
    },
  };
}
