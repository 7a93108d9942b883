import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkService } from '../Services';

/** An undetermined state counts as online, so that it never prevents a request. */
function isOffline(state: NetInfoState): boolean {
  return state.isConnected === false && state.type !== 'unknown';
}

export function createNetworkService(): NetworkService {
  // The reachability check polls a Google URL. Without it, `isInternetReachable` is meaningless.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isLatestStateOffline = false;
  NetInfo.addEventListener(state => {
    isLatestStateOffline = isOffline(state);
  });

  return {
    isOffline: () => isLatestStateOffline,
    subscribe: listener => NetInfo.addEventListener(state => listener(isOffline(state))),
  };
}
