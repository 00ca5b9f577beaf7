import { AppState } from 'react-native';

import { createObservableValue } from '../device/createObservableValue';
import type { AppStateMonitor } from '../deviceServices';

/** iOS's `inactive` state (a system dialog, the app switcher) counts as foreground. */
export function createAppStateMonitor(): AppStateMonitor {
  const isForeground = createObservableValue(AppState.currentState !== 'background');
  AppState.addEventListener('change', state => isForeground.setValue(state !== 'background'));
  return { isForeground: isForeground.getValue, subscribe: isForeground.subscribe };
}
