import { AppState } from 'react-native';

import { createSerialRunner } from '../device/createSerialRunner';
import { createSharedTextQueue } from '../device/createSharedTextQueue';
import type { KeyValueStore, ShareReceiver } from '../deviceServices';
import { drainShareInbox } from './shareInbox';

/**
 * Reads the platform's inbox at launch and whenever the app becomes active. Android pauses and
 * resumes the activity around every new intent, so that covers a share to the running app.
 */
export function createShareReceiver(keyValueStore: KeyValueStore): ShareReceiver {
  const queue = createSharedTextQueue(keyValueStore);
  const runSerially = createSerialRunner();

  function receiveShares(): void {
    runSerially(() => drainShareInbox(queue.enqueueTexts)).catch(error =>
      console.warn('Reading the share inbox failed; retrying at the next activation.', error),
    );
  }

  receiveShares();
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      receiveShares();
    }
  });

  return queue;
}
