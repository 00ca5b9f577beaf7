import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStore } from '../../services/fileStore';
import { createBlobFileStore } from './blobFileStore';

/** A file store in IndexedDB, which survives a reload. */
export function createBrowserFileStore(): FileStore {
  const store = createStore('dogear-files', 'files');
  return createBlobFileStore({
    get: path => get<Blob>(path, store),
    set: (path, blob) => set(path, blob, store),
    delete: path => del(path, store),
    keys: () => keys<string>(store),
  });
}
