import {
  openNewRecipe,
  pickFile,
  pickPhoto,
  pressButton,
  readPhotoWidths,
  saveRecipe,
} from './support/editor';
import { expect, test } from './support/fixtures';

const PICKED_WIDTH = 2000;
const DISPLAY_WIDTH = 1600;
const THUMBNAIL_WIDTH = 640;

test('an imported photo reaches a second device from our API', async ({
  app,
  openSecondDevice,
}) => {
  await app.evaluate(() => window.previewControls.shareText('https://kitchen.example/lentil-soup'));
  await saveRecipe(app);

  // The sample site does not exist, so the browser could not load the photo from its source.
  const secondDevice = await openSecondDevice();

  await expect.poll(async () => (await readPhotoWidths(secondDevice))[0]).toBeGreaterThan(0);
});

test.describe('picking a photo', () => {
  test.beforeEach(({ app }) => openNewRecipe(app, 'Flatbread'));

  test('a photo picked offline shows at once and after a restart', async ({ app }) => {
    await app.route('**/images{,/**}', route => route.abort());
    await pickPhoto(app, 'Add photo', PICKED_WIDTH);
    await expect.poll(() => readPhotoWidths(app)).toEqual([PICKED_WIDTH]);
    await saveRecipe(app);

    await app.reload();

    await expect.poll(() => readPhotoWidths(app)).toEqual([PICKED_WIDTH]);
  });

  test('a photo picked offline reaches a second device', async ({ app, openSecondDevice }) => {
    await app.context().setOffline(true);
    await pickPhoto(app, 'Add photo', PICKED_WIDTH);
    await saveRecipe(app);
    const secondDevice = await openSecondDevice();

    await app.context().setOffline(false);

    await expect.poll(() => readPhotoWidths(secondDevice)).toEqual([THUMBNAIL_WIDTH]);
    await secondDevice.getByTestId('recipe-card').click();
    await expect.poll(() => readPhotoWidths(secondDevice)).toContain(DISPLAY_WIDTH);
  });

  test('offline, a recipe that was never opened shows its thumbnail', async ({
    app,
    openSecondDevice,
  }) => {
    await pickPhoto(app, 'Add photo', PICKED_WIDTH);
    await saveRecipe(app);
    const secondDevice = await openSecondDevice();
    await expect.poll(() => readPhotoWidths(secondDevice)).toEqual([THUMBNAIL_WIDTH]);
    await secondDevice.context().setOffline(true);

    await secondDevice.getByTestId('recipe-card').click();

    await expect
      .poll(() => readPhotoWidths(secondDevice))
      .toEqual([THUMBNAIL_WIDTH, THUMBNAIL_WIDTH]);
  });

  test('a photo that is uploaded after its recipe synced reaches an open device', async ({
    app,
    openSecondDevice,
  }) => {
    const uploadRelease = Promise.withResolvers<void>();
    await app.route('**/images', route => uploadRelease.promise.then(() => route.continue()));
    await pickPhoto(app, 'Add photo', PICKED_WIDTH);
    await saveRecipe(app);
    const secondDevice = await openSecondDevice();
    await expect(secondDevice.getByTestId('recipe-card')).toBeVisible();

    uploadRelease.resolve();

    await expect.poll(() => readPhotoWidths(secondDevice)).toEqual([THUMBNAIL_WIDTH]);
  });

  test('a photo can be removed', async ({ app }) => {
    await pickPhoto(app, 'Add photo', PICKED_WIDTH);

    await pressButton(app, 'Change photo');
    await pressButton(app, 'Remove photo');

    await expect(app.getByRole('button', { name: 'Add photo' })).toBeVisible();
  });

  test('a denied permission shows a note with a link to settings', async ({ app }) => {
    await app.evaluate(() => window.previewControls.setPermissionsDenied(true));

    await pressButton(app, 'Add photo');

    await expect(app.getByText('allow Dogear to access your photos')).toBeVisible();
    await expect(app.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  test('a file that the server refuses is explained', async ({ app }) => {
    await pickFile(app, 'Add photo', Buffer.from('not an image'));

    await expect(app.getByText('This photo can’t be synced')).toBeVisible();
  });
});
