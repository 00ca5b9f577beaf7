import { createObservableValue } from '../../services/device/createObservableValue';
import { createSharedTextQueue } from '../../services/device/createSharedTextQueue';
import type { DeviceServices, KeyValueStore, Unsubscribe } from '../../services/deviceServices';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserSqlDriver } from './browserSqlDriver';
import { createBrowserNotifier } from './createBrowserNotifier';
import { createBrowserPickers } from './createBrowserPickers';
import { createDevApiServices } from './createDevApiServices';
import { createFaultInjectingSqlDriver, type SqlFault } from './createFaultInjectingSqlDriver';
import { createTokenStore } from './createTokenStore';

/** Something that the phone's own interface would show. */
export interface SystemEvent {
  type: 'notification' | 'settingsOpened' | 'textShared';
  text: string;
}

export interface BrowserControls {
  /** Changes what `networkMonitor` reports. It does not block requests. */
  setOffline(isOffline: boolean): void;
  /** Makes the photo picker and the notifier report a denied permission. */
  setPermissionsDenied(isDenied: boolean): void;
  /** Makes the notifier report what Android 14 does by default. */
  setExactAlarmsDenied(isDenied: boolean): void;
  /** Makes database statements block or fail. Null clears the fault. */
  setSqlFault(fault: SqlFault | null): void;
  /** Shares `text` to the app as another app would. */
  shareText(text: string): Promise<void>;
  subscribeToSystemEvents(listener: (event: SystemEvent) => void): Unsubscribe;
}

function createLocalStorageStore(prefix: string): KeyValueStore {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export function createBrowserServices({ apiUrl }: { apiUrl: string }): {
  services: DeviceServices;
  controls: BrowserControls;
} {
  let isForcedOffline = false;
  let arePermissionsDenied = false;
  let areExactAlarmsDenied = false;

  const keyValueStore = createLocalStorageStore('storage:');
  const sharedTextQueue = createSharedTextQueue(keyValueStore);
  const { sqlDriver, setSqlFault } = createFaultInjectingSqlDriver(createBrowserSqlDriver());
  const systemEvent = createObservableValue<SystemEvent | null>(null);

  const isOnline = createObservableValue(navigator.onLine);
  const updateIsOnline = () => isOnline.setValue(navigator.onLine && !isForcedOffline);
  window.addEventListener('online', updateIsOnline);
  window.addEventListener('offline', updateIsOnline);

  const isForeground = createObservableValue(!document.hidden);
  document.addEventListener('visibilitychange', () => isForeground.setValue(!document.hidden));

  const services: DeviceServices = {
    ...createBrowserPickers(() => arePermissionsDenied),
    ...createDevApiServices(apiUrl),
    apiUrl,
    appStateMonitor: { isForeground: isForeground.getValue, subscribe: isForeground.subscribe },
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => navigator.clipboard.writeText(text),
    },
    fileStore: createBrowserFileStore(),
    haptics: { playEffect() {} },
    keepAwake: { activate() {}, deactivate() {} },
    keyValueStore,
    linkOpener: {
      openUrl: async url => void window.open(url, '_blank', 'noopener'),
      openSettings: async () => systemEvent.setValue({ type: 'settingsOpened', text: 'Settings' }),
    },
    networkMonitor: { isOnline: isOnline.getValue, subscribe: isOnline.subscribe },
    notifier: {
      ...createBrowserNotifier(
        () => arePermissionsDenied,
        ({ title, body }) =>
          systemEvent.setValue({ type: 'notification', text: `${title}: ${body}` }),
      ),
      canScheduleExactly: async () => !areExactAlarmsDenied,
      openAlarmSettings: async () =>
        systemEvent.setValue({ type: 'settingsOpened', text: 'Alarms & reminders' }),
    },
    shareReceiver: sharedTextQueue,
    shareSheet: {
      shareText: async text => systemEvent.setValue({ type: 'textShared', text }),
      shareFile: async ({ uri, name }) =>
        Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
    },
    splashScreen: { async hide() {} },
    sqlDriver,
    tokenStore: createTokenStore(createLocalStorageStore('keychain:')),
  };

  const controls: BrowserControls = {
    setOffline(isOffline) {
      isForcedOffline = isOffline;
      updateIsOnline();
    },
    setPermissionsDenied(isDenied) {
      arePermissionsDenied = isDenied;
    },
    setExactAlarmsDenied(isDenied) {
      areExactAlarmsDenied = isDenied;
    },
    setSqlFault,
    shareText: text => sharedTextQueue.enqueueTexts([text]),
    subscribeToSystemEvents: listener => systemEvent.subscribe(event => event && listener(event)),
  };

  return { services, controls };
}
