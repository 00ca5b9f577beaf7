import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createObservableValue } from '../device/createObservableValue';

const WIFI = { type: 'wifi', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure() {},
  addListener() {},
  removeListeners() {},
};
const { createNetworkMonitor } = require('./createNetworkMonitor');

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
const flushPromises = () => new Promise(setImmediate);

async function startMonitor(state) {
  getCurrentState.mockResolvedValue(state);
  const isForeground = createObservableValue(true);
  const monitor = createNetworkMonitor(isForeground);
  await flushPromises();
  return { monitor, isForeground };
}

test('is offline after a launch without a network', async () => {
  const { monitor } = await startMonitor(NO_NETWORK);

  expect(monitor.isOnline()).toBe(false);
});

test('notifies only when the online state changes', async () => {
  const { monitor } = await startMonitor(WIFI);
  const listener = jest.fn();
  monitor.subscribe(listener);
  for (const state of [{ type: 'cellular', isConnected: true }, NO_NETWORK, WIFI]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('detects a change that happened in the background', async () => {
  const { monitor, isForeground } = await startMonitor(NO_NETWORK);
  isForeground.setValue(false);
  getCurrentState.mockResolvedValue(WIFI);
  isForeground.setValue(true);
  await flushPromises();

  expect(monitor.isOnline()).toBe(true);
});

test('sends no reachability request to a third party', async () => {
  await startMonitor(WIFI);

  expect(fetchSpy).not.toHaveBeenCalled();
});
