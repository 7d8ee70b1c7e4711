import {
  getEffect,
  getNextPlaylistStep,
  getPlayableFavourites,
  type Favourite,
  type PlaylistStep,
} from '@seamlight/core';
import { createStore } from 'zustand/vanilla';
import type { Environment } from './environment';
import type { FavouritesStore } from './favourites-store';
import type { SettingsStore } from './settings-store';
import type { TestPatternStore } from './test-pattern-store';

type PlaybackState = {
  isPowerOn: boolean;
  /** The running Live mode, shown in place of the effect in the settings. */
  liveEffectId: string | null;
  playlistStep: PlaylistStep | null;
  /** Ends a test, a playlist and any other Live mode, and switches the jacket on. */
  selectEffect(effectId: string): void;
  /** Switches to Solid unless the shown effect takes a color. */
  selectColor(colorHex: string): void;
  applyFavourite(favourite: Favourite): void;
  stopLiveEffect(): void;
  setPower(isPowerOn: boolean): void;
  startPlaylist(): void;
  advancePlaylist(): void;
  stopPlaylist(): void;
};

type Sources = { settings: SettingsStore; favourites: FavouritesStore; testPattern: TestPatternStore };

export function createPlaybackStore(
  { addCleanup }: Environment,
  { settings, favourites, testPattern }: Sources,
) {
  const { updateSettings } = settings.getState();
  let playlistTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<PlaybackState>((set, get) => {
    function showEffect(effectId: string, playlistStep: PlaylistStep | null) {
      const isLive = getEffect(effectId).category === 'live';
      if (!isLive) updateSettings({ effectId });
      set({ liveEffectId: isLive ? effectId : null, playlistStep, isPowerOn: true });
    }

    function showFavourite(
      { effectId, colorHex, brightness, speed }: Favourite,
      playlistStep: PlaylistStep | null,
    ) {
      updateSettings({ colorHex: colorHex ?? settings.getState().colorHex, brightness, speed });
      showEffect(effectId, playlistStep);
    }

    function playNextFavourite(playedIds: string[]) {
      const step = getNextPlaylistStep(favourites.getState().favourites, playedIds, (candidateCount) =>
        settings.getState().isPlaylistShuffled ? Math.floor(Math.random() * candidateCount) : 0,
      );
      if (step) showFavourite(step.favourite, step);
    }

    return {
      isPowerOn: true,
      liveEffectId: null,
      playlistStep: null,
      selectEffect(effectId) {
        showEffect(effectId, null);
        testPattern.getState().stopTest();
      },
      selectColor(colorHex) {
        const { effectId } = settings.getState();
        updateSettings({ colorHex });
        get().selectEffect(getEffect(effectId).takesColor ? effectId : 'basic.solid');
      },
      applyFavourite(favourite) {
        showFavourite(favourite, null);
        testPattern.getState().stopTest();
      },
      stopLiveEffect: () => set({ liveEffectId: null }),
      setPower: (isPowerOn) => set({ isPowerOn, playlistStep: null }),
      startPlaylist() {
        playNextFavourite([]);
        testPattern.getState().stopTest();
      },
      advancePlaylist: () => playNextFavourite(get().playlistStep?.playedIds ?? []),
      stopPlaylist: () => set({ playlistStep: null }),
    };
  });

  store.subscribe(({ playlistStep, advancePlaylist }, previous) => {
    if (playlistStep === previous.playlistStep) return;
    clearTimeout(playlistTimer);
    if (playlistStep) playlistTimer = setTimeout(advancePlaylist, settings.getState().playlistIntervalMs);
  });
  favourites.subscribe((state) => {
    if (getPlayableFavourites(state.favourites).length === 0) store.getState().stopPlaylist();
  });
  addCleanup(() => clearTimeout(playlistTimer));
  return store;
}

export type PlaybackStore = ReturnType<typeof createPlaybackStore>;
