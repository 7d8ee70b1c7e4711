import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Watch from 'lucide-react-native/icons/watch';
import { Row } from '~/components/Row';
import { RowGroup } from '~/components/RowGroup';
import { Sheet } from '~/components/Sheet';

export function WatchHelpSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="Which watches work?" onClose={onClose}>
      <RowGroup>
        <Row
          icon={Watch}
          tint="green"
          title="Garmin, Polar and Pixel"
          subtitle="Recent models work. Switch on heart-rate broadcast or sharing on the watch, then tap Find sensor."
        />
        <Row
          icon={Watch}
          tint="orange"
          title="Apple Watch"
          subtitle="It can’t broadcast by itself. It needs an app that makes it act as a Bluetooth heart-rate sensor."
        />
        <Row
          icon={HeartPulse}
          tint="red"
          title="Chest straps and armbands"
          subtitle="Any standard Bluetooth one works. With a strap and a watch both connected, the strap is used."
        />
      </RowGroup>
    </Sheet>
  );
}
