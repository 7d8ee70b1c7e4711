import { View } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before an action that destroys something. */
export function ConfirmSheet({ title, message, confirmLabel, cancelLabel, onConfirm, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      {(dismiss) => (
        <>
          <Text color="mutedForeground">{message}</Text>
          <View className="gap-2.5">
            <Button label={confirmLabel} variant="danger" onPress={() => dismiss(onConfirm)} />
            <Button label={cancelLabel} variant="subtle" onPress={() => dismiss()} />
          </View>
        </>
      )}
    </Sheet>
  );
}
