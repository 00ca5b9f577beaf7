/** Waits for the dev API, then fills the demo account unless it has recipes or cookbooks. */
import { setTimeout } from 'node:timers/promises';
import { getCollectionCounts } from '../../services/database/repositories/collectionCounts';
import { runOnTemporaryDevice, saveSeed } from '../seedAccount';
import { signInWithDevApi } from '../signInWithDevApi';
import { createDemoSeed } from './createDemoSeed';
import { DEMO_EMAIL } from './demoEmail';

const API_URL = `http://127.0.0.1:${process.env.API_PORT || '8000'}`;
const POLL_INTERVAL_MS = 500;

async function waitForApi(): Promise<void> {
  while (!(await fetch(`${API_URL}/health`).catch(() => null))?.ok) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

async function seedDemoAccount(): Promise<void> {
  await waitForApi();
  const session = await signInWithDevApi(API_URL, DEMO_EMAIL);
  await runOnTemporaryDevice(API_URL, session, async account => {
    const { recipeCount, cookbookCount } = await getCollectionCounts(account.database);
    if (recipeCount + cookbookCount === 0) {
      await saveSeed(account, createDemoSeed());
    }
  });
  console.log(`The demo account, ${DEMO_EMAIL}, is ready.`);
}

void seedDemoAccount();
