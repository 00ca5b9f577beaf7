import { AxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';

import { getRecordKey, type RecordKeyFields } from '../../domain/records';
import { createApiClient } from '../../services/api/createApiClient';
import { SYNCED_TABLE_NAMES } from '../../services/database/rowMapping';

interface StubSyncApi {
  api: AxiosInstance;
  /** The method of each request so far. */
  methods: string[];
  /** Decides what happens to the next requests. A hanging one ends when it is aborted. */
  getBehavior: (method: string) => 'respond' | 'disconnect' | 'hang' | 500;
}

const EMPTY_LISTS = Object.fromEntries(SYNCED_TABLE_NAMES.map(table => [table, []]));

function createResponseBody({ method, data }: InternalAxiosRequestConfig): object {
  if (method === 'get') {
    const pulledAt = '2027-01-10T12:00:00Z';
    return { ...EMPTY_LISTS, tombstones: [], pulledAt, hasMore: false, totalCount: null };
  }
  const body: Record<string, RecordKeyFields[] | undefined> = JSON.parse(data);
  const results = SYNCED_TABLE_NAMES.flatMap(recordType =>
    (body[recordType] ?? []).map(record => ({
      recordType,
      recordKey: getRecordKey(record),
      status: 'accepted',
    })),
  );
  return { results, stored: EMPTY_LISTS, missingImageUrls: [] };
}

/**
 * A server that accepts every record and has none to pull, for tests of scheduling on fake timers.
 * The protocol is tested against the real server, in dev/simulation/.
 */
export function createStubSyncApi(): StubSyncApi {
  const api = createApiClient({ apiUrl: 'https://api.dogear.invalid' });
  const stub: StubSyncApi = { api, methods: [], getBehavior: () => 'respond' };
  api.defaults.adapter = async config => {
    stub.methods.push(config.method!);
    const behavior = stub.getBehavior(config.method!);
    const response = { status: 200, statusText: '', headers: {}, config, data: {} };
    if (behavior === 'respond') {
      return { ...response, data: createResponseBody(config) };
    }
    if (behavior === 'hang') {
      await new Promise(resolve => config.signal!.addEventListener!('abort', resolve));
    }
    const errorResponse = behavior === 500 ? { ...response, status: 500 } : undefined;
    throw new AxiosError('The request failed.', undefined, config, null, errorResponse);
  };
  return stub;
}
