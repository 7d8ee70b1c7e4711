import { AccessibilityInfo, View } from 'react-native';
import { toast } from 'sonner-native';
import type { Toast } from '~/store/environment';
import { ThemeScope } from '~/theme/ThemeScope';
import { Button } from './Button';
import { Text } from './Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export function showToast({ message, action }: Toast): void {
  const id = toast.custom(
    <ThemeScope appearance="light" className="px-5">
      <View className="min-h-[54px] flex-row items-center gap-2 rounded-[27px] border-2 border-onAccent bg-accent py-[3px] pl-4 pr-[3px]">
        <Text variant="control" className="flex-1 py-1.5 pr-2">
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            isSmall
            onPress={() => {
              toast.dismiss(id);
              action.onPress();
            }}
          />
        )}
      </View>
    </ThemeScope>,
    { duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS },
  );
  AccessibilityInfo.announceForAccessibility(message);
}
