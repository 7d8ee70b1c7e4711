import { TestCaption } from '~/features/test-patterns/TestCaption';
import { useTestPattern } from '~/store/context';
import { EffectCaption } from './EffectCaption';
import { OutputPreview } from './OutputPreview';

/** The jacket and its caption. While a test runs, the caption holds its Stop button. */
export function PreviewPanel() {
  const test = useTestPattern((state) => state.test);
  return (
    <>
      <OutputPreview />
      {test ? <TestCaption test={test} /> : <EffectCaption />}
    </>
  );
}
