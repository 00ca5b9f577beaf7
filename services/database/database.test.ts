import { createNodeSqlDriver } from '../../dev/standIns/nodeSqlDriver';
import { openTestDatabase } from '../../dev/testing/openTestDatabase';
import { deleteDatabase, openDatabase } from './database';
import { toRecord, toRow } from './rowMapping';

const NOW = '2027-01-10T12:00:00.000Z';
const STEP = { id: 'step-1', recipeId: 'recipe-1', position: 1, section: null, text: 'Stir.' };

const openAtFixedTime = () => openTestDatabase(() => Date.parse(NOW));
const selectSteps = database => database.kysely.selectFrom('steps').selectAll().execute();
const putStep = database => database.write(writer => writer.put('steps', [STEP]));
const setStepText = (database, text) =>
  database.write(writer => writer.update('steps', [{ id: STEP.id, text }]));

function pullStep(database, updatedAt, syncError = null) {
  const syncColumns = { isPending: 0, baseUpdatedAt: updatedAt, syncError };
  const row = toRow('steps', { ...STEP, updatedAt, deletedAt: null }, syncColumns);
  return database.writeRemote(writer => writer.replaceRows('steps', [row]));
}

describe('write', () => {
  it('marks a new record pending, with no base version', async () => {
    const database = await openAtFixedTime();
    await putStep(database);
    expect(await selectSteps(database)).toMatchObject([
      { ...STEP, updatedAt: NOW, isPending: 1, baseUpdatedAt: null },
    ]);
  });

  it('keeps the base version and clears the sync error of an edited record', async () => {
    const database = await openAtFixedTime();
    await pullStep(database, '2027-01-01T00:00:00.000Z', 'invalid_record');
    await setStepText(database, 'Whisk.');
    expect(await selectSteps(database)).toMatchObject([
      { updatedAt: NOW, isPending: 1, baseUpdatedAt: '2027-01-01T00:00:00.000Z', syncError: null },
    ]);
  });

  it('advances updatedAt by 1 ms when the clock is behind the row', async () => {
    const database = await openAtFixedTime();
    await pullStep(database, '2027-01-11T12:00:00.999Z');
    await setStepText(database, 'Whisk.');
    expect(await selectSteps(database)).toMatchObject([{ updatedAt: '2027-01-11T12:00:01.000Z' }]);
  });

  it('does not mark a record pending when no field differs', async () => {
    const database = await openAtFixedTime();
    await pullStep(database, '2027-01-01T00:00:00.000Z');
    await setStepText(database, STEP.text);
    expect(await selectSteps(database)).toMatchObject([{ isPending: 0 }]);
  });

  it('refuses to update a missing record', async () => {
    await expect(setStepText(await openAtFixedTime(), 'Whisk.')).rejects.toThrow('step-1');
  });

  it('writes more rows than one statement can bind', async () => {
    const database = await openAtFixedTime();
    const steps = Array.from({ length: 1200 }, (_, index) => ({ ...STEP, id: `step-${index}` }));
    await database.write(writer => writer.put('steps', steps));
    expect(await selectSteps(database)).toHaveLength(1200);
  });

  it('rolls back a failed transaction without affecting a concurrent one', async () => {
    const database = await openAtFixedTime();
    const failedWrite = database.write(async writer => {
      await writer.put('steps', [{ ...STEP, id: 'rolled-back' }]);
      throw new Error('failure');
    });
    await Promise.allSettled([failedWrite, putStep(database)]);
    expect(await selectSteps(database)).toMatchObject([{ id: STEP.id }]);
  });

  it('round-trips JSON fields', async () => {
    const database = await openAtFixedTime();
    const pendingImport = {
      id: 'import-1',
      url: 'https://example.com/stew',
      status: 'done',
      error: null,
      draft: { title: 'Stew', steps: [] },
      attemptCount: 1,
      createdAt: NOW,
    };
    await database.write(writer => writer.put('pendingImports', [pendingImport]));
    const [row] = await database.kysely.selectFrom('pendingImports').selectAll().execute();
    expect(toRecord('pendingImports', row)).toEqual({
      ...pendingImport,
      updatedAt: NOW,
      deletedAt: null,
    });
  });
});

describe('subscribe', () => {
  it('reports the tables and origin of each commit', async () => {
    const database = await openAtFixedTime();
    const listener = jest.fn();
    database.subscribe(listener);
    await pullStep(database, NOW);
    await setStepText(database, 'Whisk.');
    expect(listener.mock.calls).toEqual([
      [{ tables: new Set(['steps']), origin: 'remote' }],
      [{ tables: new Set(['steps']), origin: 'local' }],
    ]);
  });

  it('reports nothing for a write that changed no row', async () => {
    const database = await openAtFixedTime();
    await putStep(database);
    const listener = jest.fn();
    database.subscribe(listener);
    await putStep(database);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('database files', () => {
  it('finishes a started write before closing, and keeps it on reopening', async () => {
    const sqlDriver = createNodeSqlDriver();
    const database = await openDatabase(sqlDriver, 'user-1');
    await Promise.all([putStep(database), database.close()]);
    expect(await selectSteps(await openDatabase(sqlDriver, 'user-1'))).toHaveLength(1);
  });

  it('gives each user a separate database', async () => {
    const sqlDriver = createNodeSqlDriver();
    await putStep(await openDatabase(sqlDriver, 'user-1'));
    expect(await selectSteps(await openDatabase(sqlDriver, 'user-2'))).toEqual([]);
  });

  it('starts empty after deleteDatabase', async () => {
    const sqlDriver = createNodeSqlDriver();
    const database = await openDatabase(sqlDriver, 'user-1');
    await putStep(database);
    await database.close();
    await deleteDatabase(sqlDriver, 'user-1');
    expect(await selectSteps(await openDatabase(sqlDriver, 'user-1'))).toEqual([]);
  });
});
