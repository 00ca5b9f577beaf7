import { Linking } from 'react-native';

import type { LinkOpener } from '../deviceServices';

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    // URLs come from imported pages and archives; any other scheme would launch another app.
    if (!/^https?:\/\//i.test(url)) {
      throw new Error('url must have the scheme http or https.');
    }
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
