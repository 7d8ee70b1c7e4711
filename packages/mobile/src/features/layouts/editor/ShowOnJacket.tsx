import { describeRange, getZoneRange, type Zone } from '@seamlight/core';
import Eye from 'lucide-react-native/icons/eye';
import { useEffect } from 'react';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { RowGroup } from '~/components/RowGroup';
import { Toggle } from '~/components/Toggle';
import { getTestLimitation } from '~/features/test-patterns/test-limitation';
import { TEST_NAMES } from '~/features/test-patterns/test-names';
import { selectController } from '~/store/connection-store';
import { useConnection, useTestPattern } from '~/store/context';

/** Lights the zone's range on the real jacket, and follows it as it is edited. It never writes a layout. */
export function ShowOnJacket({ zone }: { zone: Zone }) {
  const controller = useConnection(selectController);
  const isOn = useTestPattern(({ test }) => test?.pattern === 'range');
  const showRange = useTestPattern((state) => state.showRange);
  const stopTest = useTestPattern((state) => state.stopTest);
  const { first, last } = getZoneRange(zone);
  const hasRange = zone.count > 0;
  const limitation = isOn && getTestLimitation(controller, 'range', last);

  useEffect(() => {
    if (isOn && hasRange) showRange({ first, last });
  }, [isOn, hasRange, first, last, showRange]);
  useEffect(() => stopTest, [stopTest]);

  return (
    <>
      <RowGroup>
        <Row
          icon={Eye}
          tint="green"
          title={TEST_NAMES.range}
          subtitle={
            hasRange ? `${describeRange({ first, last })}, the first in green` : 'Enter a start and a count'
          }
          trailing={
            (hasRange || isOn) && (
              <Toggle
                label={TEST_NAMES.range}
                isOn={isOn}
                onChange={() => (isOn ? stopTest() : showRange({ first, last }))}
              />
            )
          }
        />
      </RowGroup>
      {limitation && <Notice kind="info" message={limitation} />}
    </>
  );
}
