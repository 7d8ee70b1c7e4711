import ExternalLink from 'lucide-react-native/icons/external-link';
import { useDevices } from '~/store/context';
import { Button } from './Button';

export function OpenSettingsButton() {
  return <Button label="Open Settings" icon={ExternalLink} onPress={useDevices().system.openSettings} />;
}
