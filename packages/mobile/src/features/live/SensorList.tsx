import type { HeartRateSensor } from '@seamlight/core';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Watch from 'lucide-react-native/icons/watch';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { RowGroup } from '~/components/RowGroup';
import { SelectionMark } from '~/components/SelectionMark';
import { Spinner } from '~/components/Spinner';
import { useHeartRate } from '~/store/context';

const STATUS_LABELS: Record<HeartRateSensor['status'], string> = {
  available: 'Tap to connect',
  connecting: 'Connecting…',
  connected: 'Connected',
  reconnecting: 'Reconnecting…',
};

export function SensorList() {
  const { sensors, search, chooseSensor } = useHeartRate((state) => state);
  return (
    <>
      {sensors.length > 0 && (
        <RowGroup>
          {sensors.map(({ id, name, status, source }) => (
            <Row
              key={id}
              icon={source === 'watch' ? Watch : HeartPulse}
              tint="red"
              title={name}
              subtitle={STATUS_LABELS[status]}
              trailing={status === 'connected' ? <SelectionMark /> : undefined}
              onPress={() => chooseSensor(id)}
            />
          ))}
        </RowGroup>
      )}
      {search === 'searching' && <Spinner label="Searching for sensors…" />}
      {search === 'noneFound' && (
        <Notice
          kind="warning"
          message="No sensors found. Put your strap on, or start heart-rate broadcast on your watch."
        />
      )}
      {search === 'failed' && (
        <Notice kind="error" message="The phone couldn’t search just now. Wait a moment and try again." />
      )}
    </>
  );
}
