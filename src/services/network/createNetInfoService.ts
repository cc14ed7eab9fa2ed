import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from './NetworkService';

export const createNetInfoService = (): NetworkService => {
  // By default NetInfo polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: async () => {
      const state = await NetInfo.fetch();
      // Null means unknown, which must not be reported as offline.
      return state.isConnected !== false;
    },
  };
};
