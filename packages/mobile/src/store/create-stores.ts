import { createLiveInput, createScanner } from '@seamlight/core';
import { bindKeepAwake, bindLinkMonitoring, bindOutput, bindTestOverride } from './bindings';
import { createConnectionStore } from './connection-store';
import type { Environment } from './environment';
import { createFavouritesStore } from './favourites-store';
import { createHeartRateStore } from './heart-rate-store';
import { createLayoutsStore } from './layouts-store';
import { createLifecycleStore } from './lifecycle-store';
import { createMusicStore } from './music-store';
import { createOutputStore } from './output-store';
import { createPlaybackStore } from './playback-store';
import { createRideStore } from './ride-store';
import { createSettingsStore } from './settings-store';
import { createSignalsStore } from './signals-store';
import { createStorageStore } from './storage-store';
import { createTestPatternStore } from './test-pattern-store';
import { createTouchLockStore } from './touch-lock-store';

export type Stores = Awaited<ReturnType<typeof createStores>>['stores'];

/** Loads the stored records, then starts everything that depends on them. A store uses only those above it. */
export async function createStores({ devices, showToast }: Omit<Environment, 'addCleanup'>) {
  const cleanups: (() => void)[] = [];
  const environment: Environment = { devices, showToast, addCleanup: (cleanup) => cleanups.push(cleanup) };

  const settings = createSettingsStore();
  const layouts = createLayoutsStore(settings);
  const favourites = createFavouritesStore(environment);
  const storage = createStorageStore(environment, { settings, layouts, favourites });
  await storage.getState().load();

  const scanner = createScanner(devices.bluetooth);
  const lifecycle = createLifecycleStore(environment);
  const { store: connection, link } = createConnectionStore(environment, {
    settings,
    storage,
    lifecycle,
    scanner,
  });
  const testPattern = createTestPatternStore(environment, { settings, layouts, connection });
  const playback = createPlaybackStore(environment, { settings, favourites, testPattern });
  const music = createMusicStore(environment, { settings, playback, lifecycle });
  const heartRate = createHeartRateStore(environment, { settings, playback, scanner });
  const signals = createSignalsStore(environment, { lifecycle, connection });
  const ride = createRideStore(environment, { settings, lifecycle });
  const output = createOutputStore({ settings, playback, heartRate, testPattern, signals, ride, lifecycle });

  const stores = {
    settings,
    layouts,
    favourites,
    storage,
    lifecycle,
    connection,
    testPattern,
    playback,
    music,
    heartRate,
    signals,
    ride,
    output,
    touchLock: createTouchLockStore(),
    liveInput: createLiveInput(),
  };
  bindOutput(stores, link);
  bindTestOverride(environment, stores);
  bindLinkMonitoring(environment, stores, link);
  bindKeepAwake(environment, stores);

  return { stores, dispose: () => cleanups.reverse().forEach((cleanup) => cleanup()) };
}
