import { ApiError } from '../api/ApiError';
import { createObservableValue } from '../device/createObservableValue';
import type { Unsubscribe } from '../deviceServices';

export type ArchiveStage = 'preparing' | 'uploading' | 'importing' | 'exporting' | 'downloading';

/** Counts bytes while transferring and recipes otherwise. `total` is null while it is unknown. */
export interface ArchiveProgress {
  stage: ArchiveStage;
  completed: number;
  total: number | null;
}

export type TaskFailure =
  'unreachable' | 'server_error' | 'device_error' | 'too_large' | 'rate_limited' | 'import_running';

export type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; progress: ArchiveProgress }
  | { status: 'done'; result: Result }
  | { status: 'failed'; failure: TaskFailure };

export interface TaskControls {
  signal: AbortSignal;
  reportProgress(stage: ArchiveStage, completed?: number, total?: number | null): void;
  /** Registers the removal of a file or a job, which `reset` runs. */
  onReset(cleanup: () => Promise<unknown>): void;
}

const FAILURES_BY_STATUS: Record<number, TaskFailure> = {
  409: 'import_running',
  413: 'too_large',
  429: 'rate_limited',
};

export class TaskError extends Error {
  constructor(readonly failure: TaskFailure) {
    super(`The archive task failed: ${failure}.`);
    this.name = 'TaskError';
  }
}

/** `status` is null if no response arrived. */
export function classifyStatus(status: number | null): TaskFailure {
  return status === null ? 'unreachable' : (FAILURES_BY_STATUS[status] ?? 'server_error');
}

function classifyError(error: unknown): TaskFailure {
  if (error instanceof TaskError) {
    return error.failure;
  }
  return error instanceof ApiError ? classifyStatus(error.status) : 'device_error';
}

/** Runs one import or export at a time and publishes its state, which outlives any screen. */
export class ArchiveTask<Result> {
  private readonly state = createObservableValue<TaskState<Result>>({ status: 'idle' });
  private abortController = new AbortController();
  private cleanups: (() => Promise<unknown>)[] = [];
  private lastRun: Promise<unknown> = Promise.resolve();

  readonly getState = (): TaskState<Result> => this.state.getValue();

  readonly subscribe = (listener: () => void): Unsubscribe => this.state.subscribe(listener);

  /** Replaces the previous run. Never rejects: a failure becomes the state. */
  async run(operation: (controls: TaskControls) => Promise<Result>): Promise<void> {
    const previousRun = this.reset();
    const { signal } = this.abortController;
    const publishState = (state: TaskState<Result>) => {
      if (!signal.aborted) {
        this.state.setValue(state);
      }
    };
    const { cleanups } = this;
    const controls: TaskControls = {
      signal,
      reportProgress: (stage, completed = 0, total = null) =>
        publishState({ status: 'running', progress: { stage, completed, total } }),
      onReset: cleanup => cleanups.push(cleanup),
    };
    controls.reportProgress('preparing');
    this.lastRun = previousRun
      .then(() => operation(controls))
      .then(
        result => publishState({ status: 'done', result }),
        error => publishState({ status: 'failed', failure: classifyError(error) }),
      );
    await this.lastRun;
  }

  /** Cancels a run or dismisses its outcome. Never rejects. */
  async reset(): Promise<void> {
    const { cleanups } = this;
    this.cleanups = [];
    this.lastRun = this.abort().then(() => Promise.allSettled(cleanups.map(cleanup => cleanup())));
    this.state.setValue({ status: 'idle' });
    await this.lastRun;
  }

  /** Stops the run on this device. A job on the server continues. */
  async abort(): Promise<void> {
    this.abortController.abort();
    this.abortController = new AbortController();
    await this.lastRun;
  }
}
