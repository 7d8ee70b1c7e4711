import {
  createMusicListener,
  HEARTBEAT_EFFECT_ID,
  SILENT_AUDIO_FRAME,
  type AudioFrame,
  type MicrophonePermission,
  type MusicListener,
  type MusicStatus,
} from '@seamlight/core';
import { createStore } from 'zustand/vanilla';
import type { Environment } from './environment';
import { subscribeToAppState, type LifecycleStore } from './lifecycle-store';
import { mergePermission } from './permissions';
import type { PlaybackStore } from './playback-store';
import type { SettingsStore } from './settings-store';

type MusicState = {
  permission: MicrophonePermission;
  status: MusicStatus | 'off';
  /** Asks for the permission if needed. */
  startMusic(): Promise<void>;
  /** Frames bypass the state, so that 20 of them a second cause no React render. */
  watchAudioFrames(listener: (frame: AudioFrame) => void): () => void;
};

type Sources = { settings: SettingsStore; playback: PlaybackStore; lifecycle: LifecycleStore };

export function selectIsMusicSelected({ liveEffectId }: { liveEffectId: string | null }): boolean {
  return liveEffectId !== null && liveEffectId !== HEARTBEAT_EFFECT_ID;
}

export function createMusicStore({ devices, showToast, addCleanup }: Environment, sources: Sources) {
  const { settings, playback, lifecycle } = sources;
  const { microphone } = devices;
  const frameListeners = new Set<(frame: AudioFrame) => void>();
  let musicListener: MusicListener | null = null;

  const store = createStore<MusicState>((set, get) => ({
    permission: 'undetermined',
    status: 'off',
    async startMusic() {
      if (get().permission !== 'granted') set({ permission: await microphone.requestPermission() });
      if (get().permission === 'granted') playback.getState().selectEffect(settings.getState().musicEffectId);
    },
    watchAudioFrames(listener) {
      frameListeners.add(listener);
      return () => frameListeners.delete(listener);
    },
  }));

  function publishFrame(frame: AudioFrame) {
    for (const listener of frameListeners) listener(frame);
  }

  function startListening() {
    store.setState({ status: 'listening' });
    musicListener = createMusicListener({
      microphone,
      sensitivity: settings.getState().micSensitivity,
      onFrame: publishFrame,
      onStatusChange: (status) => store.setState({ status }),
    });
  }

  function stopListening() {
    if (!musicListener) return;
    musicListener.stop();
    musicListener = null;
    publishFrame(SILENT_AUDIO_FRAME);
    store.setState({ status: 'off' });
  }

  function syncMicrophone() {
    if (!selectIsMusicSelected(playback.getState()) || lifecycle.getState().appState === 'background') {
      stopListening();
    } else if (store.getState().permission !== 'granted') {
      playback.getState().stopLiveEffect();
      showToast({ message: 'Music needs the microphone. Allow it on the Live tab.' });
    } else if (!musicListener) {
      startListening();
    }
  }

  async function refreshPermission() {
    const readPermission = await microphone.getPermission();
    const permission = mergePermission(store.getState().permission, readPermission);
    if (permission === store.getState().permission) return;
    store.setState({ permission });
    syncMicrophone();
  }

  playback.subscribe(syncMicrophone);
  lifecycle.subscribe(syncMicrophone);
  settings.subscribe(({ micSensitivity }) => musicListener?.setSensitivity(micSensitivity));
  subscribeToAppState(lifecycle, 'active', refreshPermission);
  addCleanup(stopListening);
  void refreshPermission();
  return store;
}
