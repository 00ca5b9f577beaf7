import NetInfo from '@react-native-community/netinfo';

import { createObservableValue } from '../device/createObservableValue';
import type { AppStateMonitor, NetworkMonitor } from '../deviceServices';

/** Reports online while the state is unknown, so that a request is attempted. */
export function createNetworkMonitor(appStateMonitor: AppStateMonitor): NetworkMonitor {
  const isOnline = createObservableValue(true);

  // By default NetInfo polls a Google URL to compute `isInternetReachable`, which is not used here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => isOnline.setValue(state.isConnected !== false));

  // iOS sends no network events to an app in the background.
  appStateMonitor.subscribe(isForeground => {
    if (isForeground) {
      void NetInfo.refresh();
    }
  });

  return { isOnline: isOnline.getValue, subscribe: isOnline.subscribe };
}
