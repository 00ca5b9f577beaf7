import ReactNativeBlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import type { FileDirectory, FileStore, TransferRequest, UploadResponse } from '../fileStore';
import { convertPathToUri, convertUriToPath, removePath } from './filePaths';

const { fs } = ReactNativeBlobUtil;

type Transfer = StatefulPromise<FetchBlobResponse>;

async function ensureDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.isDir(path))) {
      throw error;
    }
  }
}

async function runTransfer(
  startTransfer: () => Transfer,
  signal: AbortSignal,
): Promise<FetchBlobResponse> {
  if (signal.aborted) {
    throw new Error('The transfer was aborted before it started.');
  }
  const transfer = startTransfer();
  const cancelTransfer = () => transfer.cancel();
  signal.addEventListener('abort', cancelTransfer);
  try {
    return await transfer;
  } finally {
    signal.removeEventListener('abort', cancelTransfer);
  }
}

function createProgressListener({ onProgress }: TransferRequest) {
  return (transferredBytes: number, totalBytes: number) =>
    onProgress?.(transferredBytes, totalBytes > 0 ? totalBytes : null);
}

async function postBody(body: unknown, request: TransferRequest): Promise<UploadResponse> {
  const response = await runTransfer(
    () =>
      ReactNativeBlobUtil.fetch('POST', request.url, request.headers, body).uploadProgress(
        createProgressListener(request),
      ),
    request.signal,
  );
  return { status: response.info().status, body: await response.text() };
}

function createDirectory(directoryPath: string): FileDirectory {
  const getPath = (fileName: string) => `${directoryPath}/${fileName}`;

  /** The system clears the cache directory, so a killed process leaves no partial file behind. */
  async function withTemporaryPath<T>(write: (temporaryPath: string) => Promise<T>): Promise<T> {
    const temporaryPath = `${fs.dirs.CacheDir}/${createUuid()}.partial`;
    try {
      return await write(temporaryPath);
    } finally {
      await removePath(temporaryPath);
    }
  }

  async function commitFile(temporaryPath: string, fileName: string): Promise<void> {
    await ensureDirectory(directoryPath);
    // iOS's `fs.mv` rejects if the destination exists.
    await removePath(getPath(fileName));
    await fs.mv(temporaryPath, getPath(fileName));
  }

  return {
    async listFileNames() {
      return (await fs.isDir(directoryPath)) ? fs.ls(directoryPath) : [];
    },

    async findUri(fileName) {
      const path = getPath(fileName);
      return (await fs.exists(path)) ? convertPathToUri(path) : null;
    },

    copyFile: (sourceUri, fileName) =>
      withTemporaryPath(async temporaryPath => {
        await fs.cp(convertUriToPath(sourceUri), temporaryPath);
        await commitFile(temporaryPath, fileName);
      }),

    removeFile: fileName => removePath(getPath(fileName)),

    removeAllFiles: () => removePath(directoryPath),

    downloadFile: (fileName, request) =>
      withTemporaryPath(async temporaryPath => {
        const response = await runTransfer(
          () =>
            ReactNativeBlobUtil.config({ path: temporaryPath })
              .fetch('GET', request.url, request.headers)
              .progress(createProgressListener(request)),
          request.signal,
        );
        const { status } = response.info();
        if (status === 200) {
          await commitFile(temporaryPath, fileName);
        }
        return status;
      }),

    uploadFile(fileName, request) {
      const parts = [
        ...Object.entries(request.fields).map(([name, data]) => ({ name, data })),
        { name: 'file', filename: fileName, data: ReactNativeBlobUtil.wrap(getPath(fileName)) },
      ];
      const headers = { ...request.headers, 'Content-Type': 'multipart/form-data' };
      return postBody(parts, { ...request, headers });
    },

    streamFile(fileName, request) {
      const headers = {
        ...request.headers,
        'Content-Type': 'application/octet-stream',
        // Without this, and for any multipart body, iOS reads the whole file into memory.
        'Transfer-Encoding': 'chunked',
      };
      return postBody(ReactNativeBlobUtil.wrap(getPath(fileName)), { ...request, headers });
    },
  };
}

export const fileStore: FileStore = {
  getDirectory: (userId, name) => createDirectory(`${fs.dirs.DocumentDir}/${userId}/${name}`),
};
