import type { LiveInput } from '@seamlight/core';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore, type StoreApi } from 'zustand';
import type { Devices } from '~/devices/devices';
import { createStores, type Stores } from './create-stores';
import type { Environment } from './environment';

const StoresContext = createContext<{ devices: Devices; stores: Stores } | null>(null);

type Props = Pick<Environment, 'devices' | 'showToast'> & { children: ReactNode };

/** Renders `children` once the stored records are loaded. Unmounting releases every device. */
export function StoresProvider({ devices, showToast, children }: Props) {
  const [value, setValue] = useState<{ devices: Devices; stores: Stores } | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const creation = createStores({ devices, showToast });
    creation.then(({ stores }) => setValue({ devices, stores }), showBoundary);
    return () => {
      // A rejection has already reached the error boundary.
      creation.then(
        ({ dispose }) => dispose(),
        () => {},
      );
    };
  }, [devices, showToast, showBoundary]);

  return value && <StoresContext value={value}>{children}</StoresContext>;
}

function useStoresContext() {
  const value = use(StoresContext);
  if (!value) throw new Error('StoresContext is null: the component must be rendered inside StoresProvider');
  return value;
}

function createStoreHook<State>(pickStore: (stores: Stores) => StoreApi<State>) {
  return function useStoreState<Value>(selector: (state: State) => Value): Value {
    return useStore(pickStore(useStoresContext().stores), selector);
  };
}

export function useDevices(): Devices {
  return useStoresContext().devices;
}

export function useLiveInput(): LiveInput {
  return useStoresContext().stores.liveInput;
}

export const useConnection = createStoreHook((stores) => stores.connection);
export const useFavourites = createStoreHook((stores) => stores.favourites);
export const useHeartRate = createStoreHook((stores) => stores.heartRate);
export const useLayouts = createStoreHook((stores) => stores.layouts);
export const useLifecycle = createStoreHook((stores) => stores.lifecycle);
export const useMusic = createStoreHook((stores) => stores.music);
export const useOutput = createStoreHook((stores) => stores.output);
export const usePlayback = createStoreHook((stores) => stores.playback);
export const useRide = createStoreHook((stores) => stores.ride);
export const useSettings = createStoreHook((stores) => stores.settings);
export const useSignals = createStoreHook((stores) => stores.signals);
export const useStorage = createStoreHook((stores) => stores.storage);
export const useTouchLock = createStoreHook((stores) => stores.touchLock);
export const useTestPattern = createStoreHook((stores) => stores.testPattern);
