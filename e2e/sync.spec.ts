import type { Page } from '@playwright/test';
import { startTemporaryApi } from '../dev/testing/startTemporaryApi';
import { getField, pressButton } from './support/editor';
import { isSyncUrl, SERVER_ENVIRONMENT } from './support/environment';
import { expect, test } from './support/fixtures';

const PROPAGATION_TIMEOUT_MS = 2_000;

function getCard(page: Page, title: string) {
  return page.getByTestId('recipe-card').filter({ hasText: title });
}

/** Starts on Library and ends on Recipe Detail. */
async function renameRecipe(page: Page, title: string) {
  await getCard(page, 'Lentil Soup').click();
  await pressButton(page, 'Edit');
  await getField(page, 'Title').fill(title);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

async function openSettingsFromRecipe(page: Page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
}

async function expectOfflineEditToPropagate(phone: Page, tablet: Page) {
  await expect(getCard(tablet, 'Lentil Soup')).toBeVisible();
  await phone.context().setOffline(true);
  await renameRecipe(phone, 'Red Dal');
  await openSettingsFromRecipe(phone);
  await expect(phone.getByText(/^Pending changes1$/)).toBeVisible();

  await phone.context().setOffline(false);

  await expect(getCard(tablet, 'Red Dal')).toBeVisible({ timeout: PROPAGATION_TIMEOUT_MS });
  await expect(phone.getByText(/^Pending changes0$/)).toBeVisible();
}

let phone: Page;

test.beforeEach(async ({ openSeededApp }) => {
  phone = await openSeededApp({ recipes: [{ title: 'Lentil Soup', ingredients: ['1 onion'] }] });
});

test('acceptance 9: an offline edit reaches a second device within 2 s', async ({
  openSecondDevice,
}) => {
  await expectOfflineEditToPropagate(phone, await openSecondDevice());
});

test('an offline edit reaches a device on another API process within 2 s', async ({
  openSecondDevice,
}) => {
  const secondApi = await startTemporaryApi(SERVER_ENVIRONMENT);
  try {
    const tablet = await openSecondDevice(`/phone.html?api=${secondApi.apiUrl}`);
    await expectOfflineEditToPropagate(phone, tablet);
  } finally {
    await secondApi.stop();
  }
});

test.describe('after two devices renamed one recipe', () => {
  let tablet: Page;

  test.beforeEach(async ({ openSecondDevice }) => {
    tablet = await openSecondDevice();
    await phone.context().setOffline(true);
    await renameRecipe(phone, 'Red Dal');
    await renameRecipe(tablet, 'Winter Stew');
    await phone.context().setOffline(false);
    await pressButton(phone, 'Compare');
  });

  test('restoring the other version applies on both', async () => {
    await expect(phone.getByRole('dialog')).toContainText('CurrentWinter StewOther versionRed Dal');

    await pressButton(phone, 'Restore other version');

    await expect(tablet.getByRole('heading', { name: 'Red Dal' })).toBeVisible();
  });

  test('keeping the current version removes the notice on both', async () => {
    await expect(tablet.getByText('Also edited on another device')).toBeVisible();

    await pressButton(phone, 'Keep current version');

    await expect(tablet.getByText('Also edited on another device')).toBeHidden();
    await expect(phone.getByRole('dialog')).toBeHidden();
  });
});

test('Library says that it is offline', async () => {
  await phone.context().setOffline(true);

  await expect(phone.getByText('Offline · Showing saved recipes')).toBeVisible();
});

test('Library opens and edits queue while requests hang', async () => {
  await phone.route(isSyncUrl, () => {});
  await phone.reload();

  await renameRecipe(phone, 'Red Dal');
  await openSettingsFromRecipe(phone);

  await expect(phone.getByText(/^Pending changes1$/)).toBeVisible();
});

test('a refused change is kept and listed in Settings', async () => {
  await phone.route(isSyncUrl, route =>
    route.continue({ postData: route.request().postData()?.replace('Red Dal', '') }),
  );
  await renameRecipe(phone, 'Red Dal');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'View');
  await phone.getByRole('button', { name: /^Couldn’t be synced/ }).click();

  await expect(phone.getByRole('dialog')).toContainText('Red Dal');
});
