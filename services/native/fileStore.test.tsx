import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { NativeModules } from 'react-native';

import { installBlobUtilModule } from '../../dev/testing/installBlobUtilModule';

const rootPath = installBlobUtilModule();
const fetchBlob = jest.fn();
const fetchBlobForm = jest.fn();
const cancelRequest = jest.fn();
Object.assign(NativeModules.ReactNativeBlobUtil, {
  getConstants: () => ({ CacheDir: rootPath, DocumentDir: `${rootPath}/My Documents` }),
  mkdir: path => fs.promises.mkdir(path, { recursive: true }),
  mv: fs.rename,
  enableProgressReport() {},
  enableUploadProgressReport() {},
  fetchBlob,
  fetchBlobForm,
  cancelRequest,
});
const directory = require('./fileStore').fileStore.getDirectory('user', 'images');

function createRequest(signal = new AbortController().signal) {
  return { url: 'https://api.example/images', headers: { Authorization: 'Bearer secret' }, signal };
}

function respondToDownload(error, status) {
  fetchBlob.mockImplementation(({ path }, _taskId, _method, _url, _headers, _body, callback) => {
    fs.writeFileSync(path, 'body');
    setImmediate(() => callback(error, 'path', path, { status }));
  });
}

async function readFile(fileName) {
  return fs.readFileSync(fileURLToPath(await directory.findUri(fileName)), 'utf8');
}

test('copies a file whose URI has escaped characters', async () => {
  fs.writeFileSync(`${rootPath}/my photo.jpg`, 'photo');

  await directory.copyFile(pathToFileURL(`${rootPath}/my photo.jpg`).href, 'a.jpg');

  expect(await readFile('a.jpg')).toBe('photo');
});

test('lists no files before the first write', async () => {
  expect(await directory.listFileNames()).toEqual([]);
});

test('stores a download with status 200', async () => {
  respondToDownload(null, 200);

  await directory.downloadFile('a.jpg', createRequest());

  expect(await readFile('a.jpg')).toBe('body');
});

test('leaves no file after an error status', async () => {
  respondToDownload(null, 404);

  expect(await directory.downloadFile('a.jpg', createRequest())).toBe(404);
  expect(fs.readdirSync(rootPath)).toEqual([]);
});

test('leaves no file after an interrupted download', async () => {
  respondToDownload('Download interrupted.');

  await expect(directory.downloadFile('a.jpg', createRequest())).rejects.toThrow('interrupted');
  expect(fs.readdirSync(rootPath)).toEqual([]);
});

test('cancels the native request when the signal aborts', async () => {
  fetchBlob.mockReset();
  const controller = new AbortController();
  const download = directory.downloadFile('a.jpg', createRequest(controller.signal));

  controller.abort();

  await expect(download).rejects.toThrow('canceled');
  expect(cancelRequest).toHaveBeenCalledTimes(1);
});

test('uploads the fields and the file as one form', async () => {
  fetchBlobForm.mockImplementation((...parameters) =>
    setImmediate(() => parameters.at(-1)(null, 'utf8', '{}', { status: 200 })),
  );

  const response = await directory.uploadFile('a.jpg', { ...createRequest(), fields: { id: 'a' } });

  expect(response).toEqual({ status: 200, body: '{}' });
  expect(fetchBlobForm.mock.lastCall[5]).toEqual([
    { name: 'id', data: 'a' },
    { name: 'file', filename: 'a.jpg', data: expect.stringMatching(/\/user\/images\/a\.jpg$/) },
  ]);
});

test('streams a file as a chunked body', async () => {
  fetchBlob.mockImplementation((...parameters) =>
    setImmediate(() => parameters.at(-1)(null, 'utf8', '{}', { status: 202 })),
  );

  await directory.streamFile('a.zip', createRequest());

  expect(fetchBlob.mock.lastCall.slice(4, 6)).toEqual([
    expect.objectContaining({ 'Transfer-Encoding': 'chunked' }),
    expect.stringMatching(/^ReactNativeBlobUtil-file:.*\/a\.zip$/),
  ]);
});
