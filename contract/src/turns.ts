type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Makes a function that runs the work given to it one piece at a time, in order. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}

/** Makes a function that gives `work` a turn. Calls that come while that turn waits share it. */
export function sharingTurns(inTurn: InTurn, work: () => Promise<void>): () => Promise<void> {
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = undefined;
      return work();
    }));
}
