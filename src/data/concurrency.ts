export type SerialQueue = <Result>(task: () => Promise<Result> | Result) => Promise<Result>;

/** Returns a function that runs each task after the previous one has settled. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task, task);
    tail = result;
    return result;
  };
}

export type SingleFlight<Result> = (key: string, task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that gives concurrent calls with one key the result of a single task. */
export function createSingleFlight<Result>(): SingleFlight<Result> {
  const pendingResults = new Map<string, Promise<Result>>();
  return (key, task) => {
    const result = pendingResults.get(key) ?? task().finally(() => pendingResults.delete(key));
    pendingResults.set(key, result);
    return result;
  };
}

/** Lets pending touches and renders run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
