import type { AxiosInstance } from 'axios';

import { ApiError } from '../api/ApiError';
import type { ApiSchemas } from '../api/types';
import { waitForDelay } from '../device/waitForDelay';
import { type TaskControls, TaskError } from './ArchiveTask';

export type ArchiveJob = ApiSchemas['ArchiveJobState'];

const POLL_INTERVAL_MS = 1000;

export async function listJobs(api: AxiosInstance, signal?: AbortSignal): Promise<ArchiveJob[]> {
  return (await api.get<ArchiveJob[]>('/archives/jobs', signal && { signal })).data;
}

export async function deleteJob(api: AxiosInstance, jobId: string): Promise<void> {
  await api.delete(`/archives/jobs/${jobId}`);
}

/** Returns `job` unchanged during an outage, since the server continues or resumes it. */
async function refreshJob(
  api: AxiosInstance,
  job: ArchiveJob,
  signal: AbortSignal,
): Promise<ArchiveJob | undefined> {
  try {
    return (await listJobs(api, signal)).find(({ id }) => id === job.id);
  } catch (error) {
    const isOutage = error instanceof ApiError && (error.status === null || error.status >= 500);
    if (isOutage && !signal.aborted) {
      return job;
    }
    throw error;
  }
}

/** Reports the progress of `startedJob` until it is done or has failed. */
export async function waitForJob(
  api: AxiosInstance,
  startedJob: ArchiveJob,
  { signal, reportProgress, onReset }: TaskControls,
): Promise<ArchiveJob> {
  onReset(() => deleteJob(api, startedJob.id));
  const stage = startedJob.kind === 'import' ? 'importing' : 'exporting';
  let job: ArchiveJob | undefined = startedJob;
  while (job?.status === 'running') {
    reportProgress(stage, job.processedCount, job.totalCount);
    await waitForDelay(POLL_INTERVAL_MS);
    job = await refreshJob(api, job, signal);
  }
  if (!job) {
    // Another device stopped or replaced it.
    throw new TaskError('server_error');
  }
  return job;
}
