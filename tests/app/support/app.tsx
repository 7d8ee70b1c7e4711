import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '~/App';
import type { FakeDevices } from '../../../dev/fakes/fake-devices';
import { storeRecords } from '../../../dev/sample-records';
import { createScenarioDevices, type ScenarioName } from '../../../dev/scenarios';
import { advanceTime, SETTLE_DURATION_MS } from './time';

/** Discovery collects controllers for 1.5 s before it connects. */
export const CONNECT_DURATION_MS = 2500;
export const SCAN_DURATION_MS = 10_000;

type LaunchOptions = Parameters<typeof storeRecords>[1] & { prepare?(devices: FakeDevices): void };

let commitCount = 0;

async function renderApp(devices: FakeDevices): Promise<void> {
  render(
    <Profiler id="app" onRender={() => commitCount++}>
      <App devices={devices} />
    </Profiler>,
  );
  await advanceTime(CONNECT_DURATION_MS);
}

/** Adds the records of `options` to those of the scenario. Resolves once a lone controller has connected. */
export async function launchApp(scenario: ScenarioName, { prepare, ...records }: LaunchOptions = {}) {
  const devices = createScenarioDevices(scenario);
  devices.location.stopReplay();
  storeRecords(devices.storage, records);
  prepare?.(devices);
  await renderApp(devices);
  const members = {
    get controller() {
      const controller = devices.getController();
      if (!controller) throw new Error(`scenario=${scenario} has no controller`);
      return controller;
    },
    /** Closes the app and launches it again on the same devices. */
    async restart() {
      screen.unmount();
      await advanceTime(SETTLE_DURATION_MS);
      await renderApp(devices);
    },
  };
  // A spread would evaluate the getter.
  return Object.assign(members, devices);
}

export type LaunchedApp = Awaited<ReturnType<typeof launchApp>>;

/** Returns how often React commits a render, anywhere in the app, during `durationMs`. */
export async function countCommits(durationMs: number): Promise<number> {
  const initialCount = commitCount;
  await advanceTime(durationMs);
  return commitCount - initialCount;
}
