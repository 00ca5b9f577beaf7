import { Linking } from 'react-native';

import { linkOpener } from './linkOpener';

beforeEach(() => jest.clearAllMocks());

test('opens a web URL', async () => {
  await linkOpener.openUrl('https://example.com/soup');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/soup');
});

test('refuses a URL that would launch another app', async () => {
  await expect(linkOpener.openUrl('tel:123')).rejects.toThrow('http or https');
  expect(Linking.openURL).not.toHaveBeenCalled();
});
