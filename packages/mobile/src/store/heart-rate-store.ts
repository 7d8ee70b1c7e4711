import {
  createHeartRateMonitor,
  HEARTBEAT_EFFECT_ID,
  type HeartRateState,
  type Scanner,
} from '@seamlight/core';
import { createStore } from 'zustand/vanilla';
import type { Environment } from './environment';
import type { PlaybackStore } from './playback-store';
import type { SettingsStore } from './settings-store';

type State = HeartRateState & {
  findSensors(): void;
  /** Connects to the sensor and starts Heartbeat. */
  chooseSensor(id: string): void;
  forgetSensors(): void;
};

type Sources = { settings: SettingsStore; playback: PlaybackStore; scanner: Scanner };

export function createHeartRateStore(
  { devices, addCleanup }: Environment,
  { settings, playback, scanner }: Sources,
) {
  const monitor = createHeartRateMonitor({
    transport: devices.bluetooth,
    scanner,
    lastSensorId: settings.getState().lastHrSensorId,
    onStateChange: (state) => store.setState(state),
  });

  const store = createStore<State>(() => ({
    ...monitor.getState(),
    findSensors: monitor.findSensors,
    chooseSensor(id) {
      monitor.chooseSensor(id);
      playback.getState().selectEffect(HEARTBEAT_EFFECT_ID);
    },
    forgetSensors() {
      monitor.forgetSensors();
      if (playback.getState().liveEffectId === HEARTBEAT_EFFECT_ID) playback.getState().stopLiveEffect();
    },
  }));

  store.subscribe(({ lastSensorId }, previous) => {
    if (lastSensorId !== previous.lastSensorId)
      settings.getState().updateSettings({ lastHrSensorId: lastSensorId });
  });
  playback.subscribe(({ liveEffectId }, previous) => {
    if (liveEffectId === HEARTBEAT_EFFECT_ID) monitor.start();
    else if (previous.liveEffectId === HEARTBEAT_EFFECT_ID) monitor.stop();
  });
  addCleanup(monitor.stop);
  return store;
}

export type HeartRateStore = ReturnType<typeof createHeartRateStore>;
