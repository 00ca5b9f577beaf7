import { startImageServer, type ImageServer } from '../../dev/testing/startImageServer';
import { openTestDatabase, TEST_USER_ID } from '../../dev/testing/openTestDatabase';
import { createBlobFileStore } from '../../dev/standIns/blobFileStore';
import type { Database } from '../database/database';
import type { FileStore } from '../fileStore';
import { createImageService, deleteImages, type ImageService } from './imageService';
import { API_RETRY_INTERVAL_MS } from './ThumbnailPrefetcher';

const PHOTO_URI = 'data:image/jpeg,photo';
const TIMESTAMP = '2027-01-10T12:00:00.000Z';

let api: ImageServer;
let thirdParty: ImageServer;
let database: Database;
let fileStore: FileStore;
let images: ImageService;
let isOnline: boolean;
let currentTime: number;
let draftImageUrls: string[];

function startService(userId = TEST_USER_ID) {
  return createImageService({
    userId,
    apiUrl: api.url,
    token: 'secret',
    networkMonitor: { isOnline: () => isOnline, subscribe: () => () => {} },
    fileStore,
    database,
    listDraftImageUrls: async () => draftImageUrls,
  });
}

function addServerImage(index = 0) {
  const imageUrl = `/images/00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
  api.files.set(imageUrl, 'display').set(`${imageUrl}/thumbnail`, 'thumbnail');
  return imageUrl;
}

function saveCookbooks(coverUrls: string[]) {
  const cookbooks = coverUrls.map(coverUrl => ({
    id: coverUrl,
    name: coverUrl,
    description: null,
    coverUrl,
    createdAt: TIMESTAMP,
    deletedAt: null,
  }));
  return database.write(writer => writer.put('cookbooks', cookbooks));
}

async function addSavedPhoto() {
  const imageUrl = await images.addPhoto(PHOTO_URI);
  await saveCookbooks([imageUrl]);
  return imageUrl;
}

async function readFile(uriPromise: Promise<string | null>) {
  const uri = await uriPromise;
  return uri && (await fetch(uri)).text();
}

beforeEach(async () => {
  api = await startImageServer();
  thirdParty = await startImageServer();
  currentTime = Date.parse(TIMESTAMP);
  draftImageUrls = [];
  database = await openTestDatabase(() => currentTime);
  fileStore = createBlobFileStore();
  isOnline = true;
  images = startService();
});

afterEach(async () => {
  await images.close();
  await Promise.all([api.close(), thirdParty.close()]);
});

describe('a picked photo', () => {
  test('has an API URL and is visible while offline', async () => {
    isOnline = false;

    const imageUrl = await images.addPhoto(PHOTO_URI);

    expect(imageUrl).toMatch(/^\/images\/[0-9a-f-]{36}$/);
    expect(await readFile(images.resolveUri(imageUrl, 'thumbnail'))).toBe('photo');
  });

  test('is uploaded under its URL after a restart', async () => {
    const imageUrl = await addSavedPhoto();
    images = startService();

    await images.uploadQueuedImages();

    expect(api.files.get(imageUrl)).toBe('photo');
    expect(await images.countPendingPhotos()).toBe(0);
  });

  test('is uploaded once by overlapping runs', async () => {
    await images.addPhoto(PHOTO_URI);

    await Promise.all([images.uploadQueuedImages(), images.uploadQueuedImages()]);

    expect(api.requests.filter(request => request.path === '/images')).toHaveLength(1);
  });

  test.each([401, 500, 'disconnect'] as const)('stays queued after %s', async failure => {
    await addSavedPhoto();
    api.failure = failure;

    await images.uploadQueuedImages();

    expect(await images.countPendingPhotos()).toBe(1);
  });

  test('keeps its file and the reason when the server refuses it', async () => {
    const imageUrl = await images.addPhoto(PHOTO_URI);
    api.failure = 413;

    await images.uploadQueuedImages();

    expect(await images.getUploadError(imageUrl)).toBe('too_large');
    expect(await readFile(images.findUri(imageUrl, 'display'))).toBe('photo');
  });

  test('is still pending after the server refuses it', async () => {
    await addSavedPhoto();
    api.failure = 413;

    await images.uploadQueuedImages();

    expect(await images.countPendingPhotos()).toBe(1);
  });

  test('that no record uses is not pending', async () => {
    await images.addPhoto(PHOTO_URI);

    expect(await images.countPendingPhotos()).toBe(0);
  });

  test('whose file is missing does not block the queue', async () => {
    await images.addPhoto(PHOTO_URI);
    await deleteImages(fileStore, TEST_USER_ID);
    const imageUrl = await images.addPhoto(PHOTO_URI);

    await images.uploadQueuedImages();

    expect(api.files.has(imageUrl)).toBe(true);
  });
});

describe('requeueImages', () => {
  test.each(['display', 'thumbnail'] as const)('uploads a cached %s again', async size => {
    const imageUrl = addServerImage();
    await images.resolveUri(imageUrl, size);
    api.files.clear();

    await images.requeueImages([imageUrl]);
    await images.uploadQueuedImages();

    expect(api.files.get(imageUrl)).toBe(size);
  });

  test('skips an image that this device does not have', async () => {
    const imageUrl = addServerImage();
    await saveCookbooks([imageUrl]);

    await images.requeueImages([imageUrl]);

    expect(await images.countPendingPhotos()).toBe(0);
  });

  test('leaves a refused photo refused', async () => {
    const imageUrl = await addSavedPhoto();
    api.failure = 415;
    await images.uploadQueuedImages();

    await images.requeueImages([imageUrl]);

    expect(await images.getUploadError(imageUrl)).toBe('invalid_image');
  });
});

describe('resolveUri', () => {
  test('serves a viewed image offline after a restart', async () => {
    const imageUrl = addServerImage();
    await saveCookbooks([imageUrl]);
    await images.resolveUri(imageUrl, 'display');
    isOnline = false;

    expect(await readFile(startService().resolveUri(imageUrl, 'display'))).toBe('display');
  });

  test('shares one request between concurrent calls', async () => {
    const imageUrl = addServerImage();

    await Promise.all([1, 2, 3].map(() => images.resolveUri(imageUrl, 'thumbnail')));

    expect(api.requests).toEqual([
      { path: `${imageUrl}/thumbnail`, authorization: 'Bearer secret' },
    ]);
  });

  test.each([404, 'disconnect'] as const)('caches nothing after %s', async failure => {
    const imageUrl = addServerImage();
    api.failure = failure;
    expect(await images.resolveUri(imageUrl, 'display')).toBeNull();

    api.failure = null;

    expect(await readFile(images.resolveUri(imageUrl, 'display'))).toBe('display');
  });

  test('sends no token to a third party', async () => {
    await images.resolveUri(`${thirdParty.url}/soup.jpg`, 'display');

    expect(thirdParty.requests).toEqual([{ path: '/soup.jpg', authorization: undefined }]);
  });

  test.each(['/sync', '/images/../sync', 'file:///photo.jpg'])('ignores %s', async imageUrl => {
    expect(await images.resolveUri(imageUrl, 'display')).toBeNull();
    expect(api.requests).toEqual([]);
  });

  test('ends when the service closes during a stalled download', async () => {
    api.failure = 'stall';
    const uri = images.resolveUri(addServerImage(), 'display');
    await api.waitForRequest();

    await images.close();

    expect(await uri).toBeNull();
  });

  test("does not find another account's file", async () => {
    const imageUrl = await images.addPhoto(PHOTO_URI);

    expect(await startService('other-user').findUri(imageUrl, 'display')).toBeNull();
  });
});

describe('adoptImage', () => {
  test('copies a third-party image to the API', async () => {
    thirdParty.files.set('/soup.jpg', 'soup');

    const imageUrl = await images.adoptImage(`${thirdParty.url}/soup.jpg`);

    expect(api.files.get(imageUrl)).toBe('soup');
  });

  test('keeps the third-party URL if the API refuses the file', async () => {
    thirdParty.files.set('/soup.gif', 'soup');
    api.failure = 415;

    const imageUrl = await images.adoptImage(`${thirdParty.url}/soup.gif`);

    expect(imageUrl).toBe(`${thirdParty.url}/soup.gif`);
  });
});

describe('prefetchThumbnails', () => {
  test('downloads each thumbnail once', async () => {
    const imageUrls = Array.from({ length: 8 }, (_, index) => addServerImage(index));
    await saveCookbooks(imageUrls);

    await images.prefetchThumbnails();
    await startService().prefetchThumbnails();

    expect(api.requests.map(request => request.path).sort()).toEqual(
      imageUrls.map(imageUrl => `${imageUrl}/thumbnail`),
    );
  });

  test('downloads the thumbnail of a record that arrives later', async () => {
    await images.prefetchThumbnails();
    const imageUrl = addServerImage();
    await saveCookbooks([imageUrl]);

    await images.prefetchThumbnails();

    expect(await readFile(images.findUri(imageUrl, 'thumbnail'))).toBe('thumbnail');
  });

  test('stops requesting an image after five failures', async () => {
    await saveCookbooks([addServerImage()]);
    api.failure = 404;

    for (let runIndex = 0; runIndex < 8; runIndex++) {
      await images.prefetchThumbnails();
    }

    expect(api.requests).toHaveLength(5);
  });

  test('downloads a thumbnail that is uploaded after those failures', async () => {
    const imageUrl = addServerImage();
    await saveCookbooks([imageUrl]);
    api.failure = 404;
    for (let runIndex = 0; runIndex < 8; runIndex++) {
      await images.prefetchThumbnails();
    }
    api.failure = null;
    currentTime += API_RETRY_INTERVAL_MS;

    await images.prefetchThumbnails();

    expect(await readFile(images.findUri(imageUrl, 'thumbnail'))).toBe('thumbnail');
  });
});

test('a restart removes the files of an image that no record refers to', async () => {
  const imageUrl = addServerImage();
  await images.resolveUri(imageUrl, 'display');

  await startService().prefetchThumbnails();

  expect(await images.findUri(imageUrl, 'display')).toBeNull();
});

test('a restart keeps the uploaded photo of an unsaved draft', async () => {
  const imageUrl = await images.addPhoto(PHOTO_URI);
  await images.uploadQueuedImages();
  draftImageUrls = [imageUrl];

  await startService().prefetchThumbnails();

  expect(await readFile(images.findUri(imageUrl, 'display'))).toBe('photo');
});
