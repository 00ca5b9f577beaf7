import { mock } from 'node:test';

import { millisecondsInDay } from 'date-fns/constants';

import type { SyncStatus } from '../../services/sync/SyncEngine';
import { createRandom, type Random } from '../testing/createRandom';
import { saveTestRecipe } from '../testing/saveTestRecipe';
import type { TemporaryApi } from '../testing/startTemporaryApi';
import { applyRandomEdit } from './applyRandomEdit';
import { readDeviceRecords, readServerRecords, type RecordMap } from './readRecords';
import { createNetworkError, RELIABLE_NETWORK, SimulatedDevice } from './SimulatedDevice';
import { WriteHistory } from './WriteHistory';

const STEP_COUNT = 120;
const START_TIME = Date.parse('2027-01-10T12:00:00.000Z');
const CLOCK_OFFSETS_MS = [-millisecondsInDay, 0, millisecondsInDay];

export interface SimulationResult {
  history: WriteHistory;
  serverRecords: RecordMap;
  devices: { records: RecordMap; status: SyncStatus }[];
}

class Simulation {
  readonly history = new WriteHistory();
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];
  private time = START_TIME;

  constructor(
    private readonly devices: SimulatedDevice[],
    private readonly random: Random,
    private readonly isPurgeEnabled: boolean,
  ) {}

  async run(): Promise<void> {
    this.devices.forEach((device, index) => this.setClock(device, CLOCK_OFFSETS_MS[index]!));
    const { database } = this.devices[0]!;
    await this.history.recordWrites(database, () =>
      saveTestRecipe(database, { ingredients: ['1 onion', '2 carrots'], steps: ['Simmer'] }),
    );
    await this.syncAllDevices();

    for (let step = 0; step < STEP_COUNT; step += 1) {
      this.time += this.random.nextInteger(0, 5_000);
      await this.runStep(this.random.pickItem(this.devices));
    }
    // The second round pushes what a tombstone made pending, and the third pulls it.
    for (let round = 0; round < 3; round += 1) {
      await this.syncAllDevices();
    }
  }

  private async runStep(device: SimulatedDevice): Promise<void> {
    const sample = this.random.next();
    if (sample < 0.55) {
      await this.editRecords(device);
    } else if (sample < 0.85) {
      await this.syncWithFaults(device);
    } else if (sample < 0.9) {
      await device.restart();
    } else if (sample < 0.93) {
      this.setClock(device, this.random.pickItem(CLOCK_OFFSETS_MS));
    } else if (sample < 0.97) {
      await this.delayedRequests.shift()?.();
    } else if (this.isPurgeEnabled) {
      await device.api.post('/dev/purge');
    }
  }

  private setClock(device: SimulatedDevice, offsetMs: number): void {
    device.getCurrentTime = () => this.time + offsetMs;
  }

  private editRecords({ database, session }: SimulatedDevice): Promise<void> {
    return this.history.recordWrites(database, () =>
      applyRandomEdit(database, this.random, session.user.id),
    );
  }

  private async syncAllDevices(): Promise<void> {
    for (const device of this.devices) {
      await device.sync();
    }
  }

  /** Drops or delays requests, drops responses, and edits while a request is in flight. */
  private async syncWithFaults(device: SimulatedDevice): Promise<void> {
    const { keyValueStore } = device;
    const [stateKey] = await keyValueStore.getAllKeys();
    const savedState = await keyValueStore.getItem(stateKey!);
    let editError: unknown;
    device.network = async send => {
      const sample = this.random.next();
      if (sample < 0.07) {
        this.delayedRequests.push(send);
      }
      if (sample < 0.15) {
        throw createNetworkError();
      }
      const response = await send();
      if (this.random.next() < 0.2) {
        await this.editRecords(device).catch(error => (editError = error));
      }
      if (sample > 0.8) {
        throw createNetworkError();
      }
      return response;
    };
    const { failure } = await device.sync();
    device.network = RELIABLE_NETWORK;
    if (editError || failure === 'failed') {
      throw new Error('A sync failed for a reason other than the network.', { cause: editError });
    }
    if (this.random.next() < 0.1) {
      // A crash after the pages were committed, but before their cursor was stored.
      await keyValueStore.setItem(stateKey!, savedState!);
      await device.restart();
    }
  }
}

/** Runs three devices of a new user through the random steps of `seed`, then lets them sync. */
export async function runSimulation(
  { apiUrl, signIn }: TemporaryApi,
  { seed, isPurgeEnabled }: { seed: number; isPurgeEnabled: boolean },
): Promise<SimulationResult> {
  const session = await signIn();
  const random = createRandom(seed);
  // Ids decide the order of rows, so a reproducible run needs reproducible ids.
  const randomUuid = mock.method(crypto, 'randomUUID', random.nextId);
  const devices = await Promise.all([1, 2, 3].map(() => SimulatedDevice.start(apiUrl, session)));
  try {
    const simulation = new Simulation(devices, random, isPurgeEnabled);
    await simulation.run();
    return {
      history: simulation.history,
      serverRecords: await readServerRecords(devices[0]!.api),
      devices: await Promise.all(
        devices.map(async ({ database, engine }) => ({
          records: await readDeviceRecords(database),
          status: engine.getStatus(),
        })),
      ),
    };
  } finally {
    randomUuid.mock.restore();
    await Promise.all(devices.map(device => device.close()));
  }
}
