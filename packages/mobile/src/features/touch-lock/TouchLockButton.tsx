import Lock from 'lucide-react-native/icons/lock';
import { Button } from '~/components/Button';
import { IconButton } from '~/components/IconButton';
import { useTouchLock } from '~/store/context';

const LABEL = 'Touch lock';

export function TouchLockButton({ isLabelVisible }: { isLabelVisible?: boolean }) {
  const setTouchLocked = useTouchLock((state) => state.setTouchLocked);
  const lockTouches = () => setTouchLocked(true);
  return isLabelVisible ? (
    <Button label={LABEL} icon={Lock} variant="subtle" isSmall onPress={lockTouches} />
  ) : (
    <IconButton icon={Lock} label={LABEL} onPress={lockTouches} />
  );
}
