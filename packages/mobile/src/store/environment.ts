import type { Devices } from '~/devices/devices';

export type Toast = { message: string; action?: { label: string; onPress: () => void } };

/** What every store is created with. */
export type Environment = {
  devices: Devices;
  showToast(toast: Toast): void;
  /** Registers `cleanup` to run when the stores are disposed. */
  addCleanup(cleanup: () => void): void;
};
