import assert from 'node:assert/strict';
import { selectLaunchData } from '../../src/redux/selectors/launchData';
import { selectHasSchedulingFailed } from '../../src/redux/slices/remindersSlice';
import { refillReminders } from '../../src/redux/thunks/refill';
import { loadFinishedSessions } from '../../src/redux/thunks/sessions';
import { assertReminders } from './assertReminders';
import { clearFaults, DISRUPTIONS, FAULTS } from './disruptions';
import { USER_ACTIONS } from './userActions';
import { Walk } from './Walk';

const FAULT_PROBABILITY = 0.15;
const DISRUPTION_PROBABILITY = 0.15;

const assertConsistent = ({ app, confirmed }: Walk) => {
  confirmed.assertRecords(selectLaunchData(app.getState()));
  assertReminders(app);
  assert.equal(app.phone.scheduler.overCapRequestCount, 0);
};

const assertRunsKept = async ({ app, confirmed }: Walk) => {
  const history = await app.dispatch(loadFinishedSessions());
  assert.ok(history.ok);
  confirmed.assertSessions({
    ...selectLaunchData(app.getState()),
    finishedSessions: history.value,
  });
};

const drawAndRun = (
  walk: Walk,
  steps: Record<string, (walk: Walk) => unknown>,
) => {
  const name = walk.random.drawItem(Object.keys(steps));
  walk.countEvent(name);
  return steps[name](walk);
};

const runStep = async (walk: Walk) => {
  const { app, random } = walk;
  if (random.drawBoolean(FAULT_PROBABILITY)) {
    drawAndRun(walk, FAULTS);
  }
  await random.drawItem(USER_ACTIONS)(walk);
  clearFaults(walk);
  await app.openApp();
  // The user presses Retry on the banner.
  if (selectHasSchedulingFailed(app.getState())) {
    await app.dispatch(refillReminders());
  }
  assertConsistent(walk);

  if (random.drawBoolean(DISRUPTION_PROBABILITY)) {
    await drawAndRun(walk, DISRUPTIONS);
    assertConsistent(walk);
    await assertRunsKept(walk);
  }
};

export type WalkResult = Awaited<ReturnType<typeof runRandomWalk>>;

/** Stops at the first broken invariant and describes it in `violation`. */
export const runRandomWalk = async (seed: number, actionCount: number) => {
  const walk = new Walk(seed);
  const { app, counts } = walk;
  try {
    if (walk.random.drawBoolean()) {
      await app.phone.store.purchase();
    }
    await app.openApp();
    for (let index = 0; index < actionCount; index += 1) {
      walk.countEvent('action');
      await runStep(walk);
    }
    await app.restartApp();
    assertConsistent(walk);
    await assertRunsKept(walk);
    return { counts, violation: null };
  } catch (error) {
    return {
      counts,
      violation: `Seed ${seed}, action ${counts.action}: ${error.stack}`,
    };
  }
};
