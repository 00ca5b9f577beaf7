import type {
  FileDirectory,
  FileStore,
  TransferRequest,
  UploadResponse,
} from '../../services/fileStore';

/** Blobs by path. A `Map` satisfies this interface. */
interface BlobStorage {
  get(path: string): Promise<Blob | undefined> | Blob | undefined;
  set(path: string, blob: Blob): unknown;
  delete(path: string): unknown;
  keys(): Promise<Iterable<string>> | Iterable<string>;
}

function createDirectory(storage: BlobStorage, prefix: string): FileDirectory {
  async function listFileNames(): Promise<string[]> {
    return [...(await storage.keys())]
      .filter(path => path.startsWith(prefix))
      .map(path => path.slice(prefix.length));
  }

  async function removeFile(fileName: string): Promise<void> {
    await storage.delete(prefix + fileName);
  }

  async function postFile(
    fileName: string,
    { url, headers, signal, onProgress }: TransferRequest,
    createBody: (blob: Blob) => Blob | FormData,
  ): Promise<UploadResponse> {
    const blob = await storage.get(prefix + fileName);
    if (!blob) {
      throw new Error(`File ${prefix}${fileName} does not exist.`);
    }
    const response = await fetch(url, { method: 'POST', headers, signal, body: createBody(blob) });
    onProgress?.(blob.size, blob.size);
    return { status: response.status, body: await response.text() };
  }

  return {
    listFileNames,
    removeFile,

    async findUri(fileName) {
      const blob = await storage.get(prefix + fileName);
      return blob ? URL.createObjectURL(blob) : null;
    },

    async copyFile(sourceUri, fileName) {
      const response = await fetch(sourceUri);
      await storage.set(prefix + fileName, await response.blob());
    },

    async removeAllFiles() {
      await Promise.all((await listFileNames()).map(removeFile));
    },

    async downloadFile(fileName, { url, headers, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      const blob = await response.blob();
      onProgress?.(blob.size, blob.size);
      if (response.status === 200) {
        await storage.set(prefix + fileName, blob);
      }
      return response.status;
    },

    uploadFile: (fileName, request) =>
      postFile(fileName, request, blob => {
        const body = new FormData();
        Object.entries(request.fields).forEach(([name, value]) => body.append(name, value));
        body.append('file', blob, fileName);
        return body;
      }),

    streamFile: (fileName, request) => postFile(fileName, request, blob => blob),
  };
}

/** A file store on `fetch` and blobs. The default `storage` is in memory, for tests in Node. */
export function createBlobFileStore(storage: BlobStorage = new Map<string, Blob>()): FileStore {
  return { getDirectory: (userId, name) => createDirectory(storage, `${userId}/${name}/`) };
}
