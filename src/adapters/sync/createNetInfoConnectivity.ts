import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../../services/sync/Connectivity';
import { subscribeToForeground } from '../device/subscribeToForeground';

export function createNetInfoConnectivity(): Connectivity {
  // By default, netinfo polls a third-party host on iOS. `configure` drops
  // existing listeners, so it precedes every subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS delivers no network change to a suspended app.
  subscribeToForeground(() => void NetInfo.refresh());

  return {
    subscribeToConnectivity(listener) {
      let previousNetwork: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        const isOnline = isConnected !== false;
        // Android also reports each change of signal strength.
        const network = isOnline ? type : 'none';
        if (network !== previousNetwork) {
          previousNetwork = network;
          listener(isOnline);
        }
      });
    },
  };
}
