import { ApiError } from '../api/ApiError';
import { createArchiveService } from './archiveService';

const DOCUMENT = { uri: 'file:///Export.paprikarecipes', sizeBytes: 1000 };
const RUNNING_JOB = { id: 'job', kind: 'import', status: 'running', processedCount: 0 };
const DONE_JOB = { ...RUNNING_JOB, status: 'done', processedCount: 2 };

function createService() {
  const api = {
    get: jest.fn().mockResolvedValue({ data: [DONE_JOB] }),
    post: jest.fn().mockResolvedValue({ data: { ...RUNNING_JOB, kind: 'export' } }),
    delete: jest.fn(),
  };
  const directory = {
    copyFile: jest.fn(),
    removeFile: jest.fn(),
    removeAllFiles: jest.fn(),
    findUri: async () => 'file:///export.zip',
    downloadFile: async () => 200,
    streamFile: jest.fn().mockResolvedValue({ status: 202, body: JSON.stringify(RUNNING_JOB) }),
  };
  const flushChanges = jest.fn().mockResolvedValue(0);
  const service = createArchiveService({
    userId: 'user',
    apiUrl: 'https://api.example',
    token: 'token',
    api,
    fileStore: { getDirectory: () => directory },
    flushChanges,
  });
  return { service, api, directory, flushChanges };
}

async function runToCompletion(promise) {
  await jest.runAllTimersAsync();
  await promise;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an oversized file is refused before it is copied', async () => {
  const { service, directory } = createService();

  await service.startImport({ ...DOCUMENT, sizeBytes: 5 * 1024 ** 3 });

  expect(service.importTask.getState()).toEqual({ status: 'failed', failure: 'too_large' });
  expect(directory.copyFile).not.toHaveBeenCalled();
});

test('an interrupted upload fails and removes its copy', async () => {
  const { service, directory } = createService();
  directory.streamFile.mockRejectedValue(new Error('The connection was lost.'));

  await service.startImport(DOCUMENT);

  expect(service.importTask.getState()).toEqual({ status: 'failed', failure: 'unreachable' });
  expect(directory.removeFile).toHaveBeenCalled();
});

test('an import is followed through an outage', async () => {
  const { service, api } = createService();
  api.get.mockRejectedValueOnce(new ApiError(null, 'network_error', 'Network Error'));

  await runToCompletion(service.startImport(DOCUMENT));

  expect(service.importTask.getState()).toEqual({ status: 'done', result: DONE_JOB });
});

test('an import from an earlier launch is resumed', async () => {
  const { service, api } = createService();
  api.get.mockResolvedValueOnce({ data: [RUNNING_JOB] });

  await runToCompletion(service.resumeImport());

  expect(service.importTask.getState()).toEqual({ status: 'done', result: DONE_JOB });
});

test('resetting a running import deletes its job', async () => {
  const { service, api } = createService();
  void service.startImport(DOCUMENT);
  await jest.advanceTimersByTimeAsync(0);

  await runToCompletion(service.importTask.reset());

  expect(api.delete).toHaveBeenCalledWith('/archives/jobs/job');
  expect(service.importTask.getState()).toEqual({ status: 'idle' });
});

test('closing the service leaves a running import on the server', async () => {
  const { service, api } = createService();
  void service.startImport(DOCUMENT);
  await jest.advanceTimersByTimeAsync(0);

  await runToCompletion(service.close());

  expect(api.delete).not.toHaveBeenCalled();
});

test('an export starts only after the sync', async () => {
  const { service, api, flushChanges } = createService();
  flushChanges.mockReturnValue(new Promise(() => {}));

  void service.startExport();
  await jest.runAllTimersAsync();

  expect(api.post).not.toHaveBeenCalled();
});

test('an export reports the changes that could not be synced', async () => {
  const { service, flushChanges } = createService();
  flushChanges.mockResolvedValue(3);

  await runToCompletion(service.startExport());

  expect(service.exportTask.getState()).toMatchObject({ result: { pendingCount: 3 } });
});
