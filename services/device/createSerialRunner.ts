type SerialRunner = (operation: () => Promise<void>) => Promise<void>;

/** Returns a function that starts each `operation` only after the previous one has settled. */
export function createSerialRunner(): SerialRunner {
  let previousResult: Promise<unknown> = Promise.resolve();

  return operation => {
    const result = previousResult.then(operation);
    previousResult = Promise.allSettled([result]);
    return result;
  };
}
