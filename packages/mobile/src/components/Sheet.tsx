import { TrueSheet } from '@lodev09/react-native-true-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { getColors, ThemeScope, useSystemAppearance, type Appearance } from '~/theme/ThemeScope';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Slides the sheet out, calls `onClose`, then `nextAction`, which may therefore open another sheet. */
export type DismissSheet = (nextAction?: () => void) => void;

type Props = {
  title: string;
  subtitle?: string;
  /** False leaves the screen behind undimmed, for changes that show in the preview. */
  isDimmed?: boolean;
  isDismissible?: boolean;
  /** Overrides the system appearance. */
  appearance?: Appearance;
  onClose: () => void;
  children: ReactNode | ((dismiss: DismissSheet) => ReactNode);
};

function Content({ dismiss, children }: Pick<Props, 'children'> & { dismiss: DismissSheet }) {
  return typeof children === 'function' ? children(dismiss) : children;
}

/** A bottom sheet that is open while it is mounted. `onClose` must unmount it. */
export function Sheet({
  title,
  subtitle,
  isDimmed = true,
  isDismissible = true,
  appearance: appearanceOverride,
  onClose,
  children,
}: Props) {
  const systemAppearance = useSystemAppearance();
  const appearance = appearanceOverride ?? systemAppearance;
  const colors = getColors(appearance);
  const sheetRef = useRef<TrueSheet>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const isDismissing = useRef(false);

  const dismiss: DismissSheet = async (nextAction) => {
    if (isDismissing.current) return;
    isDismissing.current = true;
    try {
      await sheetRef.current?.dismiss();
    } finally {
      onClose();
    }
    nextAction?.();
  };

  function handleDidDismiss() {
    if (!isDismissing.current) onClose();
  }

  return (
    <TrueSheet
      ref={sheetRef}
      scrollableRef={scrollViewRef}
      detents={['auto']}
      initialDetentIndex={0}
      cornerRadius={32}
      dismissible={isDismissible}
      dimOpacity={isDimmed ? 0.55 : 0}
      backgroundColor={colors.background}
      backgroundStyle={{ backgroundColor: colors.background }}
      grabberOptions={{ color: colors.inactive }}
      accessibilityOptions={{ paneTitle: title }}
      onBackPress={() => true}
      onDidDismiss={handleDidDismiss}
    >
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <ThemeScope appearance={appearance} className="gap-4 p-5 pt-6">
          <View className="min-h-11 flex-row items-center gap-3">
            <View className="flex-1">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle && <Text color="mutedForeground">{subtitle}</Text>}
            </View>
            {isDismissible && <IconButton icon={X} label="Close" onPress={() => dismiss()} />}
          </View>
          <Content dismiss={dismiss}>{children}</Content>
        </ThemeScope>
      </ScrollView>
    </TrueSheet>
  );
}
