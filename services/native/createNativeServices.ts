import type { DeviceServices } from '../deviceServices';
import { appleIdentityProvider } from './appleIdentityProvider';
import { buildConfig } from './buildConfig';
import { clipboard } from './clipboard';
import { createAppStateMonitor } from './createAppStateMonitor';
import { createGoogleIdentityProvider } from './createGoogleIdentityProvider';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotifier } from './createNotifier';
import { createShareReceiver } from './createShareReceiver';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { keyValueStore } from './keyValueStore';
import { linkOpener } from './linkOpener';
import { pageFetcher } from './pageFetcher';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { splashScreen } from './splashScreen';
import { sqlDriver } from './sqlDriver';
import { tokenStore } from './tokenStore';

/** Call once: the monitors and the share receiver listen for the life of the process. */
export function createNativeServices(): DeviceServices {
  const appStateMonitor = createAppStateMonitor();

  return {
    apiUrl: buildConfig.apiUrl,
    appStateMonitor,
    clipboard,
    documentPicker,
    fileStore,
    haptics,
    identityProviders: {
      apple: appleIdentityProvider,
      google: createGoogleIdentityProvider({
        webClientId: buildConfig.googleWebClientId,
        iosClientId: buildConfig.googleIosClientId,
      }),
    },
    keepAwake,
    keyValueStore,
    linkOpener,
    networkMonitor: createNetworkMonitor(appStateMonitor),
    notifier: createNotifier(),
    pageFetcher,
    photoPicker,
    shareReceiver: createShareReceiver(keyValueStore),
    shareSheet,
    splashScreen,
    sqlDriver,
    tokenStore,
  };
}
