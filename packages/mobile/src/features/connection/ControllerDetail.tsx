import type { ControllerInfo } from '@seamlight/core';
import Cpu from 'lucide-react-native/icons/cpu';
import Radio from 'lucide-react-native/icons/radio';
import Shirt from 'lucide-react-native/icons/shirt';
import { useEffect, useState } from 'react';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { RowGroup } from '~/components/RowGroup';
import { useConnection } from '~/store/context';
import { SignalStrength } from './SignalStrength';

const RSSI_POLL_INTERVAL_MS = 2000;

function useRssi(): number | null {
  const readRssi = useConnection((state) => state.readRssi);
  const [rssi, setRssi] = useState<number | null>(null);
  useEffect(() => {
    const pollRssi = () => void readRssi().then(setRssi);
    pollRssi();
    const timer = setInterval(pollRssi, RSSI_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [readRssi]);
  return rssi;
}

function describeFirmware({ protocol, firmwareVersion }: ControllerInfo): string {
  if (protocol === 'ledlink') return 'LEDLINK, version not reported';
  return firmwareVersion ? `Version ${firmwareVersion}` : 'Version not reported';
}

export function ControllerDetail({
  controller,
  isResponding,
}: {
  controller: ControllerInfo;
  isResponding: boolean;
}) {
  const rssi = useRssi();
  return (
    <>
      <RowGroup>
        <Row
          icon={Shirt}
          tint="green"
          title={controller.name}
          subtitle={isResponding ? 'Connected' : 'Not answering'}
        />
        <Row icon={Radio} tint="blue" title="Signal" trailing={<SignalStrength rssi={rssi} />} />
        <Row icon={Cpu} tint="purple" title="Firmware" subtitle={describeFirmware(controller)} />
      </RowGroup>
      {!isResponding && (
        <Notice
          kind="error"
          message="The jacket isn’t following the app. Move closer, check its power, or reconnect."
        />
      )}
      {controller.isLegacyBuild && (
        <Notice
          kind="warning"
          message="This is an older LEDLINK. It has no arcade effects or test patterns, and its layout can’t be changed."
        />
      )}
    </>
  );
}
