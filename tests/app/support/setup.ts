import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { cleanup } from '@testing-library/react-native';
import { toast } from 'sonner-native';
import { captureConsoleMessages, takeConsoleMessages } from './console';
import { resetDisplay } from './display';
import { glRecording } from './recording-gl';

const NOW = new Date('2027-06-01T20:00:00Z');
const TEARDOWN_DURATION_MS = 1000;

captureConsoleMessages();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  resetDisplay();
  glRecording.frames = [];
});

afterEach(async () => {
  cleanup();
  // Toasts and Reanimated's frame queue are module state, which outlives a test.
  toast.dismiss();
  await jest.advanceTimersByTimeAsync(TEARDOWN_DURATION_MS);
  jest.clearAllTimers();
  expect(takeConsoleMessages()).toEqual([]);
});
