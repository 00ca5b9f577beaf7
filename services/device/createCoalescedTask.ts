/**
 * Wraps `task` so that its runs never overlap. Calls made during a run share one further run, which
 * therefore sees everything that happened before them.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  return () => {
    if (!nextRun) {
      nextRun = lastRun.then(() => {
        nextRun = null;
        return task();
      });
      lastRun = Promise.allSettled([nextRun]);
    }
    return nextRun;
  };
}
