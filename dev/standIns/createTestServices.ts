import { createObservableValue } from '../../services/device/createObservableValue';
import { createSharedTextQueue } from '../../services/device/createSharedTextQueue';
import type { DeviceServices, IdentityProvider } from '../../services/deviceServices';
import { createBlobFileStore } from './blobFileStore';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';
import { createTokenStore } from './createTokenStore';
import { createNodeSqlDriver } from './nodeSqlDriver';

interface TestControls {
  setOnline(isOnline: boolean): void;
  setForeground(isForeground: boolean): void;
  /** Shares `text` to the app as another app would. */
  shareText(text: string): Promise<void>;
}

function createCancellingProvider(): IdentityProvider {
  return { isAvailable: true, requestIdentityToken: async () => ({ status: 'cancelled' }) };
}

/**
 * In-memory services for Jest. Pickers and identity providers report a cancellation, and outputs do
 * nothing: pass `overrides` or use `jest.spyOn` to change or observe one.
 */
export function createTestServices(overrides: Partial<DeviceServices> = {}): {
  services: DeviceServices;
  controls: TestControls;
} {
  const keyValueStore = overrides.keyValueStore ?? createMemoryKeyValueStore();
  const sharedTextQueue = createSharedTextQueue(keyValueStore);
  const isOnline = createObservableValue(true);
  const isForeground = createObservableValue(true);
  let clipboardText = '';

  const services: DeviceServices = {
    apiUrl: 'https://api.dogear.invalid',
    appStateMonitor: { isForeground: isForeground.getValue, subscribe: isForeground.subscribe },
    clipboard: {
      getText: async () => clipboardText,
      async setText(text) {
        clipboardText = text;
      },
    },
    documentPicker: { pickDocument: async () => ({ status: 'cancelled' }) },
    fileStore: createBlobFileStore(),
    haptics: { playEffect() {} },
    identityProviders: { apple: createCancellingProvider(), google: createCancellingProvider() },
    keepAwake: { activate() {}, deactivate() {} },
    keyValueStore,
    linkOpener: { async openUrl() {}, async openSettings() {} },
    networkMonitor: { isOnline: isOnline.getValue, subscribe: isOnline.subscribe },
    notifier: {
      requestPermission: async () => true,
      canScheduleExactly: async () => true,
      async openAlarmSettings() {},
      async scheduleNotification() {},
      async cancelNotification() {},
    },
    pageFetcher: { fetchPage: async () => ({ status: 'failed', reason: 'network_error' }) },
    photoPicker: { pickPhoto: async () => ({ status: 'cancelled' }) },
    shareReceiver: sharedTextQueue,
    shareSheet: { async shareText() {}, async shareFile() {} },
    splashScreen: { async hide() {} },
    sqlDriver: createNodeSqlDriver(),
    tokenStore: createTokenStore(createMemoryKeyValueStore()),
    ...overrides,
  };

  const controls: TestControls = {
    setOnline: isOnline.setValue,
    setForeground: isForeground.setValue,
    shareText: text => sharedTextQueue.enqueueTexts([text]),
  };

  return { services, controls };
}
