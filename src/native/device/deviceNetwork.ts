import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {NetworkAdapter} from '../adapters';

/** On Android, `isInternetReachable` is the system's own validation of the network. */
function isStateOnline(state: NetInfoState): boolean {
  return state.isInternetReachable === true;
}

export function createDeviceNetwork(): NetworkAdapter {
  // Disables NetInfo's HTTP probe: the Basic plan makes no network request.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    isOnline: async () => isStateOnline(await NetInfo.fetch()),
    onChange(listener) {
      // NetInfo also emits the initial state and every change of connection type.
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(state => {
        const isOnline = isStateOnline(state);
        const hasChanged = wasOnline !== undefined && wasOnline !== isOnline;
        wasOnline = isOnline;
        if (hasChanged) {
          listener(isOnline);
        }
      });
    },
  };
}
