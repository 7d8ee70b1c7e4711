import {
  getLayoutLimitations,
  type ControllerInfo,
  type Layout,
  type SendLayoutResult,
} from '@seamlight/core';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { ProgressBar } from '~/components/ProgressBar';
import { Sheet } from '~/components/Sheet';
import { Text } from '~/components/Text';
import { selectController } from '~/store/connection-store';
import { useConnection, useDevices } from '~/store/context';
import { describeWiring, LAYOUT_FAILURE_MESSAGES } from './layout-text';
import { StripBar } from './StripBar';

type ReviewProps = { layout: Layout; controller: ControllerInfo; isRetry: boolean; onSend: () => void };

function Review({ layout, controller, isRetry, onSend }: ReviewProps) {
  const limitations = getLayoutLimitations(layout, controller);
  const blockers = limitations.filter(({ isBlocking }) => isBlocking);
  if (blockers.length > 0)
    return blockers.map(({ message }) => <Notice key={message} kind="error" message={message} />);

  return (
    <>
      {limitations.map(({ message }) => (
        <Notice key={message} kind="warning" message={message} />
      ))}
      <Text color="mutedForeground">This replaces the layout saved on {controller.name}.</Text>
      <Button label={isRetry ? 'Try again' : 'Send'} icon={Send} onPress={onSend} />
    </>
  );
}

export function SendLayoutSheet({ layout, onClose }: { layout: Layout; onClose: () => void }) {
  const { haptics } = useDevices();
  const controller = useConnection(selectController);
  const sendLayout = useConnection((state) => state.sendLayout);
  const [progress, setProgress] = useState<number | null>(null);
  const [result, setResult] = useState<SendLayoutResult | null>(null);

  async function startTransfer() {
    setResult(null);
    setProgress(0);
    const nextResult = await sendLayout(layout, setProgress);
    setProgress(null);
    setResult(nextResult);
    haptics.play(nextResult.isSent ? 'success' : 'warning');
  }

  function renderStep(dismiss: () => void) {
    if (progress !== null) return <ProgressBar label="Sending…" fraction={progress} />;
    if (result?.isSent) {
      return (
        <>
          <Notice kind="success" message="Sent. Run a test pattern to check each zone." />
          <Button label="Done" onPress={() => dismiss()} />
        </>
      );
    }
    return (
      <>
        {result && <Notice kind="error" message={`Not sent. ${LAYOUT_FAILURE_MESSAGES[result.failure]}`} />}
        {controller && (
          <Review layout={layout} controller={controller} isRetry={result !== null} onSend={startTransfer} />
        )}
        {!controller && !result && (
          <Notice
            kind="info"
            message="Connect to your jacket first, using the bar at the top of the screen."
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      title="Send to controller"
      subtitle={`${layout.name} · ${describeWiring(layout)}`}
      isDismissible={progress === null}
      onClose={onClose}
    >
      {(dismiss) => (
        <>
          <StripBar wiring={layout} />
          {renderStep(dismiss)}
        </>
      )}
    </Sheet>
  );
}
