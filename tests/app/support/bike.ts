import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ScenarioName } from '../../../dev/scenarios';
import { openTab, pressButtons, pressControl } from './actions';
import { launchApp, type LaunchedApp } from './app';
import { advanceTime, SETTLE_DURATION_MS } from './time';

type BikeButtonLabel = 'Left' | 'Hazard' | 'Right' | 'Brake';

/** `fireGestureHandler` always completes a gesture, so it cannot hold one. This emits the same native events. */
async function emitStateChange(label: BikeButtonLabel, oldState: State, state: State): Promise<void> {
  const { handlerTag } = getByGestureTestId(label);
  await act(async () =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state }),
  );
}

export async function holdBikeButton(label: BikeButtonLabel): Promise<void> {
  await emitStateChange(label, State.UNDETERMINED, State.BEGAN);
  await emitStateChange(label, State.BEGAN, State.ACTIVE);
  await advanceTime(SETTLE_DURATION_MS);
}

/** Does not advance the time. */
export async function releaseBikeButton(label: BikeButtonLabel, state: State = State.END): Promise<void> {
  await emitStateChange(label, State.ACTIVE, state);
}

export async function tapBikeButton(label: BikeButtonLabel): Promise<void> {
  await holdBikeButton(label);
  await releaseBikeButton(label);
}

export async function launchOnBikeTab(scenario: ScenarioName, options?: Parameters<typeof launchApp>[1]) {
  const app = await launchApp(scenario, options);
  await openTab('Bike');
  return app;
}

/** For a location permission that has not been asked for yet. */
export async function enableAutoBrake(): Promise<void> {
  await pressControl('switch', 'Auto-brake');
  await pressButtons('Continue');
}

async function emitSpeed({ location }: LaunchedApp, speedMps: number, accuracyM = 5): Promise<void> {
  await act(async () => location.emitSample({ speedMps, accuracyM }));
}

/** Emits one speed a second, and resolves at the instant of the last. */
export async function replaySpeeds(app: LaunchedApp, speedsMps: number[], accuracyM?: number): Promise<void> {
  for (const speedMps of speedsMps) {
    await advanceTime(1000);
    await emitSpeed(app, speedMps, accuracyM);
  }
}
