import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope, useSystemAppearance, type Appearance } from '~/theme/ThemeScope';
import { BottomFade } from './BottomFade';
import { SceneContext } from './scene-context';
import { useSceneLayout } from './use-scene-layout';

type Props = {
  header: ReactNode;
  /** Between the header and the sheet: a preview, with or without a caption. */
  scene?: ReactNode;
  fixedJacketHeight?: number;
  /** Overrides the system appearance for the sheet. */
  appearance?: Appearance;
  children: ReactNode;
};

/** The layout of every screen: a dark header and preview area above a rounded sheet. */
export function SceneScreen({ header, scene, fixedJacketHeight, appearance, children }: Props) {
  const systemAppearance = useSystemAppearance();
  const insets = useSafeAreaInsets();
  return (
    <SceneContext value={useSceneLayout(fixedJacketHeight)}>
      <ThemeScope appearance="dark" className="flex-1 bg-previewBackground">
        <View className="overflow-hidden pb-2.5">
          <View className="z-10 px-5 pt-2" style={{ marginTop: insets.top }}>
            {header}
          </View>
          {scene}
        </View>
        <ThemeScope
          appearance={appearance ?? systemAppearance}
          className="flex-1 overflow-hidden rounded-t-sheet bg-background"
        >
          {children}
          <BottomFade />
        </ThemeScope>
      </ThemeScope>
    </SceneContext>
  );
}
