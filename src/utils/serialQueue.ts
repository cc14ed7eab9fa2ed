export type SerialQueue = {
  /** Starts `job` once every earlier job has settled. */
  run: <Value>(job: () => Promise<Value>) => Promise<Value>;
  isIdle: () => boolean;
  /** Resolves once the jobs queued so far have settled. */
  drain: () => Promise<void>;
};

export const createSerialQueue = (): SerialQueue => {
  let tail = Promise.resolve();
  let jobCount = 0;
  const finishJob = () => {
    jobCount -= 1;
  };
  return {
    run: job => {
      jobCount += 1;
      const result = tail.then(job);
      tail = result.then(finishJob, finishJob);
      return result;
    },
    isIdle: () => jobCount === 0,
    drain: () => tail,
  };
};
