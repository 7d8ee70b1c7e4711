import {
  getTestStep,
  SAMPLE_LAYOUT,
  type LedRange,
  type TestOutput,
  type TestPattern,
} from '@seamlight/core';
import { createStore } from 'zustand/vanilla';
import { selectController, type ConnectionStore } from './connection-store';
import type { Environment } from './environment';
import { selectActiveLayout, type LayoutsStore } from './layouts-store';
import type { SettingsStore } from './settings-store';

type TestPatternState = {
  test: TestOutput | null;
  startTest(pattern: TestPattern): void;
  showRange(range: LedRange): void;
  stopTest(): void;
};

type Sources = { settings: SettingsStore; layouts: LayoutsStore; connection: ConnectionStore };

export function createTestPatternStore(
  { addCleanup }: Environment,
  { settings, layouts, connection }: Sources,
) {
  let stepTimer: ReturnType<typeof setTimeout> | undefined;

  function setTest(test: TestOutput | null) {
    clearTimeout(stepTimer);
    store.setState({ test });
  }

  function startTest(pattern: TestPattern) {
    const activeLayout = selectActiveLayout(layouts.getState());
    if (!activeLayout) settings.getState().updateSettings({ isSampleJacketShown: true });
    const startTimeMs = performance.now();

    function showStep() {
      const { test, nextStepDelayMs } = getTestStep(
        pattern,
        activeLayout ?? SAMPLE_LAYOUT,
        performance.now() - startTimeMs,
      );
      if (nextStepDelayMs !== null) stepTimer = setTimeout(showStep, Math.ceil(nextStepDelayMs));
      store.setState({ test });
    }

    // A JSON controller steps by itself from the start message, so a restart must send that message again.
    setTest(null);
    showStep();
  }

  const store = createStore<TestPatternState>(() => ({
    test: null,
    startTest,
    showRange: (range) => setTest({ pattern: 'range', range }),
    stopTest: () => setTest(null),
  }));

  layouts.subscribe((state, previous) => {
    if (selectActiveLayout(state) !== selectActiveLayout(previous)) setTest(null);
  });
  connection.subscribe((state, previous) => {
    const { test } = store.getState();
    const hasConnected = selectController(state) && !selectController(previous);
    if (hasConnected && test && test.pattern !== 'range') startTest(test.pattern);
  });
  addCleanup(() => clearTimeout(stepTimer));
  return store;
}

export type TestPatternStore = ReturnType<typeof createTestPatternStore>;
