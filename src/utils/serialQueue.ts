export type SerialQueue = {
  /** Starts `job` once every earlier job has settled. */
  runJob: <Value>(job: () => Promise<Value>) => Promise<Value>;
  isIdle: () => boolean;
  /** Resolves once the jobs queued so far have settled. */
  waitForJobs: () => Promise<void>;
};

export const createSerialQueue = (): SerialQueue => {
  let tail = Promise.resolve();
  let jobCount = 0;
  const finishJob = () => {
    jobCount -= 1;
  };
  return {
    runJob: job => {
      jobCount += 1;
      const result = tail.then(job);
      tail = result.then(finishJob, finishJob);
      return result;
    },
    isIdle: () => jobCount === 0,
    waitForJobs: () => tail,
  };
};
