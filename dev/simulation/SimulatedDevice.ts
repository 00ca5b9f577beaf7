import axios, { AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';

import type { Session } from '../../services/account/sessionStorage';
import { UserStorage } from '../../services/account/UserStorage';
import { createApiClient } from '../../services/api/createApiClient';
import { openDatabase, type Database } from '../../services/database/database';
import type { SqlDriver } from '../../services/database/sqlDriver';
import type { SyncedImages } from '../../services/sync/syncContext';
import { SyncEngine, type SyncStatus } from '../../services/sync/SyncEngine';
import { SyncStateStore } from '../../services/sync/SyncStateStore';
import { createMemoryKeyValueStore } from '../standIns/createMemoryKeyValueStore';
import { createNodeSqlDriver } from '../standIns/nodeSqlDriver';

/** Decides what happens to one request. `send` delivers it to the server. */
export type Network = (send: () => Promise<AxiosResponse>) => Promise<AxiosResponse>;

export const RELIABLE_NETWORK: Network = send => send();

export function createNetworkError(): AxiosError {
  return new AxiosError('The connection was dropped.', AxiosError.ERR_NETWORK);
}

/** The real database and sync engine, with a network and a clock that a test controls. */
export class SimulatedDevice {
  readonly keyValueStore = createMemoryKeyValueStore();
  /** The images that the engine asked to upload again. The device has no image files. */
  readonly requeuedImageUrls: string[] = [];
  network = RELIABLE_NETWORK;
  getCurrentTime = Date.now;
  api!: AxiosInstance;
  database!: Database;
  stateStore!: SyncStateStore;
  engine!: SyncEngine;

  private constructor(
    private readonly apiUrl: string,
    public session: Session,
    private readonly sqlDriver: SqlDriver,
  ) {}

  static async start(
    apiUrl: string,
    session: Session,
    sqlDriver = createNodeSqlDriver(),
  ): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(apiUrl, session, sqlDriver);
    await device.open();
    return device;
  }

  async sync(): Promise<SyncStatus> {
    await this.engine.syncNow();
    return this.engine.getStatus();
  }

  /** Discards everything but the database and the key-value store. */
  async restart(): Promise<void> {
    await this.close();
    await this.open();
  }

  async close(): Promise<void> {
    await this.engine.close();
    await this.database.close();
  }

  private async open(): Promise<void> {
    const { token, user } = this.session;
    const sendRequest = axios.getAdapter('http');
    const api = createApiClient({ apiUrl: this.apiUrl, token });
    // Without the signal, a delayed request still reaches the server after a restart.
    api.defaults.adapter = config =>
      this.network(() => sendRequest({ ...config, signal: undefined }));
    const database = await openDatabase(this.sqlDriver, user.id, () => this.getCurrentTime());
    const stateStore = await SyncStateStore.load(
      new UserStorage(this.keyValueStore, user.id),
      database,
    );
    const images: SyncedImages = {
      uploadQueuedImages: async () => {},
      prefetchThumbnails: async () => {},
      requeueImages: async imageUrls => {
        this.requeuedImageUrls.push(...imageUrls);
      },
    };
    this.engine = await SyncEngine.open({ api, database, stateStore, images });
    this.api = api;
    this.database = database;
    this.stateStore = stateStore;
  }
}
