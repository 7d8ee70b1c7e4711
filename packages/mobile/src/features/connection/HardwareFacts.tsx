import Cpu from 'lucide-react-native/icons/cpu';
import FileCode from 'lucide-react-native/icons/file-code';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { FactList } from '~/components/FactList';

const FACTS = [
  { icon: Cpu, text: 'A Gledopto GL-MC-001WL controller' },
  { icon: FileCode, text: 'The free LEDLINK firmware on it. WLED and other firmware won’t connect.' },
  { icon: Lightbulb, text: 'WS2811 or WS2812B LED strips' },
];

export function HardwareFacts() {
  return <FactList facts={FACTS} />;
}
