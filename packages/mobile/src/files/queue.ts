/** Gives a function that runs each call once all those before it have settled. */
export function createQueue() {
  let last: Promise<void> = Promise.resolve();
  return function inTurn<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = last.then(call);
    // The queue keeps no result alive: one can be a photo, or a whole area.
    last = Promise.allSettled([result]).then(() => {});
    return result;
  };
}
