import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { getField, pressButton } from './support/editor';
import { expect, test } from './support/fixtures';
import { submitLink } from './support/imports';

const JOB_TIMEOUT = { timeout: 45_000 };

const GARLIC_FLATBREAD = {
  name: 'Garlic Flatbread',
  ingredients: 'Dough:\n300 g flour\nTopping:\n2 cloves garlic\n1 tsp nigella seeds',
  directions: 'Knead the flour with water.\nFry it.',
  servings: '2',
  source_url: 'https://kitchen.example/garlic-flatbread',
  categories: ['Breads'],
};

function runZipfile(...parameters: string[]): string {
  const command = ['-C', 'server', 'run', 'python', '-m', 'zipfile', ...parameters];
  return execFileSync('poetry', command, { encoding: 'utf8' });
}

function writeFile(name: string, content: Buffer | string): string {
  const path = test.info().outputPath(name);
  writeFileSync(path, content);
  return path;
}

function buildPaprikaArchive(): string {
  const flatbread = { name: 'Flatbread', ingredients: '250 g flour', directions: 'Bake.' };
  const entryPaths = [flatbread, GARLIC_FLATBREAD].map(recipe =>
    writeFile(`${recipe.name}.paprikarecipe`, gzipSync(JSON.stringify(recipe))),
  );
  const path = test.info().outputPath('Export.paprikarecipes');
  runZipfile('--create', path, ...entryPaths, writeFile('Naan.paprikarecipe', 'corrupt'));
  return path;
}

async function openSheet(page: Page, title: string) {
  await pressButton(page, 'Settings');
  await pressButton(page, title);
}

async function chooseFile(page: Page, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles(path);
}

async function importPaprikaArchive(page: Page) {
  await openSheet(page, 'Import from another app');
  await chooseFile(page, buildPaprikaArchive());
  await expect(page.getByRole('heading', { name: '2 recipes added' })).toBeVisible(JOB_TIMEOUT);
}

async function returnToLibrary(page: Page) {
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('recipe-card')).toHaveCount(2);
}

test('a Paprika archive is imported, and its corrupt entry is named', async ({ app }) => {
  await importPaprikaArchive(app);

  await expect(app.getByRole('dialog')).toContainText('NaanNot imported: its file is damaged');
  await returnToLibrary(app);
});

test('an imported recipe is found by an ingredient and scales', async ({ app }) => {
  await importPaprikaArchive(app);
  await returnToLibrary(app);

  await getField(app, 'Search recipes').fill('nigella');
  await expect(app.getByTestId('recipe-card')).toHaveCount(1);
  await app.getByTestId('recipe-card').click();
  await pressButton(app, 'More servings');

  await expect(app.getByText('450 g flour')).toBeVisible();
});

test('cook mode lists the ingredients that an imported step mentions', async ({ app }) => {
  await importPaprikaArchive(app);
  await returnToLibrary(app);

  await app.getByRole('button', { name: /^Garlic Flatbread/ }).click();
  await pressButton(app, 'Start cooking');

  await expect(app.getByTestId('cooking-step').getByRole('checkbox')).toHaveText(['300 g flour']);
});

test('the food search of an imported line starts with its name', async ({ app }) => {
  await importPaprikaArchive(app);
  await returnToLibrary(app);

  await app.getByRole('button', { name: /^Garlic Flatbread/ }).click();
  await app.getByRole('button', { name: /nigella seeds/ }).click();

  await expect(getField(app, 'Search foods')).toHaveValue('nigella seeds');
});

test('the link of an imported recipe is recognised as a duplicate', async ({ app }) => {
  await importPaprikaArchive(app);
  await returnToLibrary(app);

  await submitLink(app, `${GARLIC_FLATBREAD.source_url}?utm_source=mail`);

  await expect(app.getByRole('button', { name: 'Import a copy' })).toBeVisible();
});

test('a file of another kind is refused with its cause', async ({ app }) => {
  await openSheet(app, 'Import from another app');

  await chooseFile(app, writeFile('notes.txt', 'Buy milk'));

  await expect(app.getByText('This file isn’t an export from')).toBeVisible(JOB_TIMEOUT);
});

test('an export is handed to the share sheet as a ZIP', async ({ openSeededApp }) => {
  const app = await openSeededApp({ recipes: [{ title: 'Lentil Soup' }] });
  await openSheet(app, 'Export everything');
  await pressButton(app, 'Create export');
  await expect(app.getByText('1 recipe in Dogear')).toBeVisible(JOB_TIMEOUT);

  const [download] = await Promise.all([
    app.waitForEvent('download'),
    pressButton(app, 'Save or share'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^Dogear [\d-]+\.zip$/);
  expect(runZipfile('--list', await download.path())).toContain('recipes/lentil-soup.');
});

test('offline, an export says that it needs a connection', async ({ app, context }) => {
  await context.setOffline(true);

  await openSheet(app, 'Export everything');

  await expect(app.getByText('Reconnect to export your recipes.')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Create export' })).toBeDisabled();
});
