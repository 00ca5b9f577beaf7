import type { AxiosInstance } from 'axios';
import { format } from 'date-fns';

import type { PickedDocument, SharedFile } from '../deviceServices';
import type { FileDirectory, FileStore, TransferRequest } from '../fileStore';
import { type ArchiveJob, deleteJob, listJobs, waitForJob } from './archiveJobs';
import { ArchiveTask, classifyStatus, type TaskControls, TaskError } from './ArchiveTask';

const MAX_ARCHIVE_BYTES = 4 * 1024 ** 3;
const UPLOAD_FILE_NAME = 'import';
const EXPORT_FILE_NAME = 'export.zip';

export interface ExportResult {
  file: SharedFile;
  recipeCount: number;
  /** The changes and photos that could not be synced, and so are not in the file. */
  pendingCount: number;
}

interface ArchiveServiceOptions {
  userId: string;
  apiUrl: string;
  token: string;
  api: AxiosInstance;
  fileStore: FileStore;
  /** Syncs, and resolves to the number of changes that are still only on this device. */
  flushChanges(): Promise<number>;
}

/** The server reads and writes archives. The device only transfers them, from and to a file. */
export interface ArchiveService {
  importTask: ArchiveTask<ArchiveJob>;
  exportTask: ArchiveTask<ExportResult>;
  startImport(document: PickedDocument): Promise<void>;
  /** Follows an import that an earlier launch or another device started. Never rejects. */
  resumeImport(): Promise<void>;
  startExport(): Promise<void>;
  close(): Promise<void>;
}

function getArchiveDirectory(fileStore: FileStore, userId: string): FileDirectory {
  return fileStore.getDirectory(userId, 'archives');
}

function throwUnreachable(): never {
  throw new TaskError('unreachable');
}

export function createArchiveService(options: ArchiveServiceOptions): ArchiveService {
  const { userId, apiUrl, token, api, fileStore, flushChanges } = options;
  const directory = getArchiveDirectory(fileStore, userId);
  // Removes the files of an earlier launch.
  const initialCleanup = Promise.allSettled([directory.removeAllFiles()]);
  const importTask = new ArchiveTask<ArchiveJob>();
  const exportTask = new ArchiveTask<ExportResult>();

  function createRequest(path: string, signal: AbortSignal): TransferRequest {
    return { url: apiUrl + path, headers: { Authorization: `Bearer ${token}` }, signal };
  }

  async function uploadDocument(
    { uri, sizeBytes }: PickedDocument,
    { signal, reportProgress }: TaskControls,
  ): Promise<ArchiveJob> {
    if (sizeBytes !== null && sizeBytes > MAX_ARCHIVE_BYTES) {
      throw new TaskError('too_large');
    }
    await initialCleanup;
    try {
      // The sync lets the server recognise this device's latest recipes as duplicates.
      await Promise.all([directory.copyFile(uri, UPLOAD_FILE_NAME), flushChanges()]);
      reportProgress('uploading', 0, sizeBytes);
      const { status, body } = await directory
        .streamFile(UPLOAD_FILE_NAME, {
          ...createRequest('/archives/imports', signal),
          onProgress: sentBytes => reportProgress('uploading', sentBytes, sizeBytes),
        })
        .catch(throwUnreachable);
      if (status !== 202) {
        throw new TaskError(classifyStatus(status));
      }
      return JSON.parse(body);
    } finally {
      await directory.removeFile(UPLOAD_FILE_NAME);
    }
  }

  async function followImport(job: ArchiveJob, controls: TaskControls): Promise<ArchiveJob> {
    const endedJob = await waitForJob(api, job, controls);
    void flushChanges().catch(() => undefined);
    return endedJob;
  }

  async function downloadExport(jobId: string, controls: TaskControls): Promise<SharedFile> {
    const { signal, reportProgress, onReset } = controls;
    onReset(() => directory.removeFile(EXPORT_FILE_NAME));
    reportProgress('downloading');
    await initialCleanup;
    const status = await directory
      .downloadFile(EXPORT_FILE_NAME, {
        ...createRequest(`/archives/jobs/${jobId}/file`, signal),
        onProgress: (bytes, totalBytes) => reportProgress('downloading', bytes, totalBytes),
      })
      .catch(throwUnreachable);
    const uri = status === 200 && (await directory.findUri(EXPORT_FILE_NAME));
    if (!uri) {
      throw new TaskError(classifyStatus(status));
    }
    const name = `Dogear ${format(new Date(), 'yyyy-MM-dd')}.zip`;
    return { uri, name, mimeType: 'application/zip' };
  }

  async function runExport(controls: TaskControls): Promise<ExportResult> {
    const pendingCount = await flushChanges();
    const { signal } = controls;
    const response = await api.post<ArchiveJob>('/archives/exports', null, { signal });
    const job = await waitForJob(api, response.data, controls);
    if (job.status === 'failed') {
      throw new TaskError('server_error');
    }
    const file = await downloadExport(job.id, controls);
    await Promise.allSettled([deleteJob(api, job.id)]);
    return { file, recipeCount: job.processedCount, pendingCount };
  }

  return {
    importTask,
    exportTask,

    startImport: document =>
      importTask.run(async controls =>
        followImport(await uploadDocument(document, controls), controls),
      ),

    async resumeImport() {
      const initialState = importTask.getState();
      const jobs = initialState.status === 'idle' ? await listJobs(api).catch(() => []) : [];
      const job = jobs.find(({ kind }) => kind === 'import');
      if (job && importTask.getState() === initialState) {
        await importTask.run(controls => followImport(job, controls));
      }
    },

    startExport: () => exportTask.run(runExport),

    async close() {
      await Promise.all([importTask.abort(), exportTask.abort()]);
    },
  };
}

/** Deletes the archive files of `userId`. Close the service first. */
export function deleteArchives(fileStore: FileStore, userId: string): Promise<void> {
  return getArchiveDirectory(fileStore, userId).removeAllFiles();
}
