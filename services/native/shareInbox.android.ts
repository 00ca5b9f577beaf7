import ShareMenu from 'react-native-share-menu';

/**
 * Android: moves the text of the activity's current intent into `enqueueTexts`. `getInitialShare`
 * removes the text from the intent, and never calls back while the app has no activity, so this
 * function does not wait for it.
 */
export async function drainShareInbox(
  enqueueTexts: (texts: string[]) => Promise<void>,
): Promise<void> {
  ShareMenu.getInitialShare(share => {
    if (typeof share?.data === 'string') {
      void enqueueTexts([share.data]);
    }
  });
}
