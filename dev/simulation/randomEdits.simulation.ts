/** SIMULATION_SEED_COUNT and SIMULATION_FIRST_SEED select the seeds. */
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { getCookbookNameKey } from '../../domain/cookbooks/cookbookDraft';
import { startTemporaryApi, type TemporaryApi } from '../testing/startTemporaryApi';
import { runSimulation, type SimulationResult } from './runSimulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);

let api: TemporaryApi;

before(async () => {
  api = await startTemporaryApi({ SYNC_PAGE_SIZE: '5' });
});
after(() => api.stop());

function assertConvergence({ devices, serverRecords }: SimulationResult): void {
  for (const { records, status } of devices) {
    assert.deepEqual([status.failure, status.pendingChanges], [null, 0]);
    assert.deepEqual(records, serverRecords);
  }
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
  describe(`seed ${seed}`, () => {
    let result: SimulationResult;
    before(async () => {
      result = await runSimulation(api, { seed, isPurgeEnabled: false });
    });

    it('converges on every device', () => assertConvergence(result));

    it('keeps every write as the stored version, an edited one or a conflict', () => {
      assert.deepEqual(result.history.findLostWrites(result.serverRecords), []);
    });

    it('stores the newest version of every record', () => {
      assert.deepEqual(result.history.findNewerWrites(result.serverRecords), []);
    });

    it('creates no conflict without concurrent edits', () => {
      assert.deepEqual(result.history.findSpuriousConflicts(result.serverRecords), []);
    });

    it('keeps cookbook names unique', () => {
      const nameKeys = [...result.serverRecords.values()].flatMap(record =>
        'coverUrl' in record && record.deletedAt === null ? getCookbookNameKey(record.name) : [],
      );
      assert.deepEqual(nameKeys, [...new Set(nameKeys)]);
    });

    it('converges when the server also purges', async () => {
      assertConvergence(await runSimulation(api, { seed, isPurgeEnabled: true }));
    });
  });
}
