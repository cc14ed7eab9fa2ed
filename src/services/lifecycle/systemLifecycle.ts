import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from './AppLifecycle';

/** iOS reports `inactive` while the app is visible under a system prompt or sheet. */
const isForegroundState = (state: AppStateStatus): boolean =>
  state === 'active' || state === 'inactive';

const isAppActive = (): boolean => isForegroundState(AppState.currentState);

export const systemLifecycle: AppLifecycle = {
  isActive: isAppActive,
  subscribe: listener => {
    let wasActive = isAppActive();
    const subscription = AppState.addEventListener('change', state => {
      const isActive = isForegroundState(state);
      if (isActive !== wasActive) {
        wasActive = isActive;
        listener(isActive);
      }
    });
    return () => subscription.remove();
  },
};
