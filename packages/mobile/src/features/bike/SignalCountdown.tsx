import { SIGNAL_TIMEOUT_MS } from '@seamlight/core';
import { useEffect, useState } from 'react';
import { Text } from '~/components/Text';

const UPDATE_INTERVAL_MS = 250;

/** Mount it when the signal starts. `deadlineMs` is on the `performance.now()` clock. */
export function SignalCountdown({ deadlineMs }: { deadlineMs: number }) {
  const [remainingS, setRemainingS] = useState(SIGNAL_TIMEOUT_MS / 1000);
  useEffect(() => {
    const timer = setInterval(
      () => setRemainingS(Math.ceil((deadlineMs - performance.now()) / 1000)),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadlineMs]);

  return (
    <Text variant="chip" color="onAccent" isScaleCapped>
      {remainingS} s
    </Text>
  );
}
