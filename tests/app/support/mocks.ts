import { jest } from '@jest/globals';

// React Native sets this on a phone. Without it, React Navigation updates its callbacks one effect too late.
Object.assign(globalThis, { navigator: { product: 'ReactNative' } });

jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-gl', () => jest.requireActual('./recording-gl'));

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  // The real function is unavailable under Jest.
  measure: () => ({ pageX: 0, pageY: 0 }),
  // The real hook reads the system setting once, at import.
  useReducedMotion: () => jest.requireActual<typeof import('./display')>('./display').display.isMotionReduced,
}));

// FlashList's own jestSetup also replaces FlashList with an export that version 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { LIST_SIZE, LIST_ROW_HEIGHT } = jest.requireActual<typeof import('./display')>('./display');
  const listLayout = { x: 0, y: 0, ...LIST_SIZE };
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: LIST_ROW_HEIGHT }),
  };
});
