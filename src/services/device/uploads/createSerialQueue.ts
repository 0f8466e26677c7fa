type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each operation once the previous one has settled. */
export function createSerialQueue(): SerialQueue {
  let previousResult: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = previousResult.then(operation, operation);
    previousResult = result;
    return result;
  };
}
