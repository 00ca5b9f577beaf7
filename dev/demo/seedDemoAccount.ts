import { getCollectionCounts } from '../../services/database/repositories/collectionCounts';
import { runOnTemporaryDevice, saveSeed } from '../seedAccount';
import { signInWithDevApi } from '../signInWithDevApi';
import { createDemoSeed } from './createDemoSeed';
import { DEMO_EMAIL } from './demoEmail';

/** Fills the demo account, unless it already has recipes or cookbooks. */
export async function seedDemoAccount(apiUrl: string): Promise<void> {
  const session = await signInWithDevApi(apiUrl, DEMO_EMAIL);
  await runOnTemporaryDevice(apiUrl, session, async account => {
    const { recipeCount, cookbookCount } = await getCollectionCounts(account.database);
    if (recipeCount + cookbookCount === 0) {
      await saveSeed(account, createDemoSeed());
    }
  });
}
