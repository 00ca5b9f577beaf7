import NativeClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../deviceServices';

export const clipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
  setText: async text => NativeClipboard.setString(text),
};
