/** Waits until `work` has succeeded or failed, but no longer than `patience`. The work goes on regardless. */
export function waitAtMost(patience: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const done = (): void => {
      clearTimeout(timer);
      resolve();
    };
    const timer = setTimeout(done, patience);
    work.then(done, done);
  });
}
