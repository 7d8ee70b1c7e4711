import { HEARTBEAT_EFFECT_ID } from '@seamlight/core';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { Row } from '~/components/Row';
import { RowGroup } from '~/components/RowGroup';
import { BluetoothHelp } from '~/features/connection/BluetoothHelp';
import { useHeartRate, usePlayback } from '~/store/context';
import { HeartRateCard } from './HeartRateCard';
import { RunningModeActions } from './RunningModeActions';
import { SensorList } from './SensorList';
import { WatchHelpSheet } from './WatchHelpSheet';

export function HeartbeatPanel() {
  const isRunning = usePlayback(({ liveEffectId }) => liveEffectId === HEARTBEAT_EFFECT_ID);
  const selectEffect = usePlayback((state) => state.selectEffect);
  const { availability, search, sensors, lastSensorId, findSensors, forgetSensors } = useHeartRate(
    (state) => state,
  );
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  const isBluetoothUsable = availability === 'on' || availability === 'pending';
  const isIntroVisible =
    isBluetoothUsable && !isRunning && sensors.length === 0 && (search === 'idle' || search === 'searching');
  const hasSensor = lastSensorId !== null;

  return (
    <>
      {isRunning && <HeartRateCard />}
      {isRunning && <RunningModeActions />}
      {isIntroVisible && (
        <EmptyState
          icon={HeartPulse}
          tint="red"
          title="Wear your heartbeat"
          message="The jacket pulses with a Bluetooth chest strap or sports watch."
        />
      )}
      {isBluetoothUsable && !isRunning && hasSensor && (
        <Button label="Start heartbeat" onPress={() => selectEffect(HEARTBEAT_EFFECT_ID)} />
      )}
      {isBluetoothUsable ? <SensorList /> : <BluetoothHelp availability={availability} />}
      {isBluetoothUsable && search !== 'searching' && (
        <Button
          label="Find sensor"
          icon={Search}
          variant={isRunning || hasSensor ? 'outlined' : 'primary'}
          onPress={findSensors}
        />
      )}
      <RowGroup>
        <Row
          icon={CircleQuestionMark}
          tint="blue"
          title="Which watches work?"
          onPress={() => setIsHelpOpen(true)}
        />
        {hasSensor && <Row icon={HeartOff} tint="orange" title="Forget sensor" onPress={forgetSensors} />}
      </RowGroup>
      {isHelpOpen && <WatchHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
