import axios, { AxiosError } from 'axios';
import { saveSession } from '../../services/account/sessionStorage';
import type { DeviceServices } from '../../services/deviceServices';
import { signInWithDevApi } from '../signInWithDevApi';
import type { BrowserControls } from '../standIns/createBrowserServices';

interface PreviewControls extends BrowserControls {
  signIn(email: string): Promise<void>;
}

declare global {
  interface Window {
    /** Used by the control panel and by the Playwright tests. */
    previewControls: PreviewControls;
  }
}

/** Makes API requests fail while the offline switch is on, as they do on a phone. */
function failRequestsWhileOffline({ networkMonitor }: DeviceServices): void {
  const sendRequest = axios.getAdapter('xhr');
  axios.defaults.adapter = config =>
    networkMonitor.isOnline()
      ? sendRequest(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
}

export function installPreviewControls(services: DeviceServices, controls: BrowserControls): void {
  failRequestsWhileOffline(services);
  window.previewControls = {
    ...controls,
    async signIn(email) {
      await saveSession(services, await signInWithDevApi(services.apiUrl, email));
      window.location.reload();
    },
  };
  window.parent.postMessage('previewReady');
}
