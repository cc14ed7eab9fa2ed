import { useSyncExternalStore } from 'react';

const DOUBLE_TAP_MS = 400;

const listeners = new Set<() => void>();
let isCoolingDown = false;

const setCoolingDown = (value: boolean) => {
  isCoolingDown = value;
  listeners.forEach(listener => listener());
};

const subscribe = (listener: () => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const startPressCooldown = (): void => {
  setCoolingDown(true);
  setTimeout(() => setCoolingDown(false), DOUBLE_TAP_MS);
};

/**
 * True just after a guarded press. The state is shared by all guarded controls,
 * because the first tap can move a different control under the finger.
 */
export const usePressCooldown = (isGuarded: boolean): boolean =>
  useSyncExternalStore(subscribe, () => isGuarded && isCoolingDown);
