import type { AxiosInstance } from 'axios';

import type { SyncedRecords, SyncedTableName } from '../../domain/records';
import type { ApiSchemas } from '../api/types';

/** Long enough for a full page on a slow connection. */
const TIMEOUT_MS = 30_000;

/** The record lists of a response, in the device's types, which the generated ones must match. */
export type RecordLists = { [Table in SyncedTableName]: SyncedRecords[Table][] };

export async function requestPull(
  api: AxiosInstance,
  since: string | null,
  signal: AbortSignal,
): Promise<ApiSchemas['PullResponse']> {
  const config = { params: { since }, signal, timeout: TIMEOUT_MS };
  return (await api.get<ApiSchemas['PullResponse']>('/sync', config)).data;
}

export async function requestPush(
  api: AxiosInstance,
  body: ApiSchemas['PushRequest'],
  signal: AbortSignal,
): Promise<ApiSchemas['PushResponse']> {
  const config = { signal, timeout: TIMEOUT_MS };
  return (await api.post<ApiSchemas['PushResponse']>('/sync', body, config)).data;
}
