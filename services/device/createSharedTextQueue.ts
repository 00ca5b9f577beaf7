import type { KeyValueStore, ShareReceiver } from '../deviceServices';
import { createSerialRunner } from './createSerialRunner';

const STORAGE_KEY = 'device.sharedTexts';

interface SharedTextQueue extends ShareReceiver {
  /** Resolves once `texts` are delivered to the listener or stored for the next one. */
  enqueueTexts(texts: string[]): Promise<void>;
}

/**
 * A durable queue with one listener at a time. A signed-out user leaves the app to read the sign-in
 * code, and the system may end the process meanwhile, so undelivered texts are kept in `store`.
 */
export function createSharedTextQueue(store: KeyValueStore): SharedTextQueue {
  let currentListener: ((texts: string[]) => void) | null = null;
  const runSerially = createSerialRunner();

  async function deliverOrStoreTexts(newTexts: string[]): Promise<void> {
    const storedTexts: string[] = JSON.parse((await store.getItem(STORAGE_KEY)) ?? '[]');
    const texts = [...new Set([...storedTexts, ...newTexts])].filter(text => text.trim() !== '');
    if (texts.length === 0) {
      return;
    }
    if (currentListener) {
      currentListener(texts);
      await store.removeItem(STORAGE_KEY);
    } else {
      await store.setItem(STORAGE_KEY, JSON.stringify(texts));
    }
  }

  // Operations run in sequence because each reads and then writes STORAGE_KEY.
  function enqueueTexts(texts: string[]): Promise<void> {
    return runSerially(() => deliverOrStoreTexts(texts));
  }

  return {
    enqueueTexts,
    subscribe(listener) {
      currentListener = listener;
      void enqueueTexts([]);
      return () => {
        if (currentListener === listener) {
          currentListener = null;
        }
      };
    },
  };
}
