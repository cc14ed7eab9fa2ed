import fc from 'fast-check';
import { sumWorkedSec } from '../../../src/domain/special/history';
import {
  checkpointSession,
  pauseSession,
  resumeSession,
  stopSession,
} from '../../../src/domain/special/session';
import { DAY_MS, SECOND_MS } from '../../../src/domain/time/units';
import { selectRunPageSession } from '../../../src/redux/selectors/sessions';
import {
  loadFinishedSessions,
  updateSession,
} from '../../../src/redux/thunks/sessions';
import { startSessionTicks } from '../../../src/redux/thunks/sessionTicks';
import type { TestApp } from '../../support/TestApp';
import { parseLocalTime, SHANGHAI } from '../../support/time';
import {
  launchWithRun,
  readDial,
  readStoredRecords,
  skipCurrentPhase,
} from './runHelpers';
import { RunModel } from './RunModel';

const RUN_OPTIONS = { seed: 20270107, numRuns: 50 };

/** Most runs cross midnight, and none starts on a whole second. */
const START_AT = parseLocalTime('2027-01-07 23:56:10') + 345;

const planArbitrary = fc.record({
  workMin: fc.integer({ min: 1, max: 5 }),
  restMin: fc.integer({ min: 1, max: 3 }),
  cycles: fc.integer({ min: 1, max: 6 }),
});
const osArbitrary = fc.constantFrom('ios', 'android');
const secondsArbitrary = fc.oneof(fc.nat(300), fc.constantFrom(59, 60, 61));
const setBackArbitrary = fc.oneof(
  fc.integer({ min: 2, max: 200 }),
  fc.constantFrom(3600, 86400),
);

const createStepsArbitrary = (kinds: string[]) =>
  fc.array(
    fc.record({
      kind: fc.constantFrom(...kinds),
      seconds: secondsArbitrary,
      setBackSec: setBackArbitrary,
      isKilled: fc.boolean(),
    }),
    { maxLength: 20, size: 'max' },
  );

const leaveApp = async (app: TestApp, { seconds, setBackSec, isKilled }) => {
  await app.sendToBackground();
  if (isKilled) {
    app.killProcess();
  }
  app.phone.clock.adjustBy(-setBackSec * SECOND_MS);
  await app.advanceBy(seconds * SECOND_MS);
  await app.openApp();
};

/** Each step acts on the app and on the model, and ends with the app open. */
const STEPS = {
  wait: async (app: TestApp, model: RunModel, { seconds }) => {
    await app.advanceBy(seconds * SECOND_MS);
    model.countSeconds(seconds);
  },
  pause: async (app: TestApp, model: RunModel) => {
    await app.dispatch(updateSession(pauseSession));
    model.isPaused = true;
  },
  resume: async (app: TestApp, model: RunModel) => {
    await app.dispatch(updateSession(resumeSession));
    model.isPaused = false;
  },
  skip: async (app: TestApp, model: RunModel) => {
    await skipCurrentPhase(app);
    model.skipPhase();
  },
  crash: async (app: TestApp, model: RunModel, { seconds }) => {
    app.killProcess();
    await app.advanceBy(seconds * SECOND_MS);
    await app.openApp();
    model.countSeconds(seconds);
  },
  leave: async (app: TestApp, model: RunModel, step) => {
    await leaveApp(app, { ...step, setBackSec: 0 });
    model.countSeconds(step.seconds);
  },
  setClockBackWhileOpen: async (app: TestApp, model: RunModel, step) => {
    const stopTicks = await app.dispatch(startSessionTicks(() => {}));
    app.phone.clock.adjustBy(-step.setBackSec * SECOND_MS);
    await app.advanceBy(SECOND_MS);
    stopTicks();
    model.countSeconds(1);
  },
  // A suspended app can only see the clock's net movement.
  setClockBackWhileAway: async (app: TestApp, model: RunModel, step) => {
    await leaveApp(app, step);
    model.countSeconds(Math.max(0, step.seconds - step.setBackSec));
  },
  // The app cannot measure this set-back, so the model is only an upper bound.
  setClockBackUnobserved: async (app: TestApp, model: RunModel, step) => {
    if (step.isKilled) {
      app.killProcess();
    }
    await app.advanceBy(step.seconds * SECOND_MS);
    app.phone.clock.adjustBy(-step.setBackSec * SECOND_MS);
    await app.openApp();
    model.countSeconds(step.seconds);
  },
};

const listStepKindsExcept = (excludedKind: keyof typeof STEPS) =>
  Object.keys(STEPS).filter(kind => kind !== excludedKind);

const readWorkedSec = (app: TestApp) =>
  checkpointSession(selectRunPageSession(app.getState()), {
    now: app.phone.clock.getNow(),
    zone: SHANGHAI,
  }).workedSec;

const listSecondsToAlerts = async ({ phone }: TestApp) =>
  (await phone.scheduler.pending()).map(
    ({ fireAt }) => (fireAt - phone.clock.getNow()) / SECOND_MS,
  );

test('the dial, worked time, alerts and record agree with a second-by-second model', () =>
  fc.assert(
    fc.asyncProperty(
      planArbitrary,
      osArbitrary,
      createStepsArbitrary(listStepKindsExcept('setClockBackUnobserved')),
      fc.boolean(),
      async (plan, os, steps, isStopped) => {
        const app = await launchWithRun(plan, { os, stoppedAt: START_AT });
        const model = new RunModel(plan);
        for (const step of steps) {
          await STEPS[step.kind](app, model, step);
          await app.dispatch(loadFinishedSessions());
          expect(readDial(app)).toBe(model.readDial());
          expect(readWorkedSec(app)).toBe(model.workedSec);
          expect(await listSecondsToAlerts(app)).toEqual(
            model.listSecondsToAlerts(),
          );
        }

        if (isStopped) {
          await app.dispatch(updateSession(stopSession));
        } else {
          await STEPS.resume(app, model);
          await STEPS.wait(app, model, { seconds: DAY_MS / SECOND_MS });
        }
        const records = await readStoredRecords(app);
        expect(records).toMatchObject([{ workedSec: model.workedSec }]);
        expect(sumWorkedSec(records[0].dailyWork)).toBe(model.workedSec);
        expect(await app.listPending()).toEqual([]);
      },
    ),
    RUN_OPTIONS,
  ));

test('no clock set-back gives negative time or more work than really elapsed', () =>
  fc.assert(
    fc.asyncProperty(
      planArbitrary,
      osArbitrary,
      // Once the app lags the model, a skip would end a different phase in each.
      createStepsArbitrary(listStepKindsExcept('skip')),
      async (plan, os, steps) => {
        const app = await launchWithRun(plan, { os, stoppedAt: START_AT });
        const model = new RunModel(plan);
        for (const step of steps) {
          await STEPS[step.kind](app, model, step);
        }
        await app.dispatch(updateSession(stopSession));

        const records = await readStoredRecords(app);
        expect(records).toHaveLength(1);
        const [{ workedSec, startedAt, endedAt }] = records;
        expect(workedSec).toBeGreaterThanOrEqual(0);
        expect(workedSec).toBeLessThanOrEqual(model.workedSec);
        expect(endedAt).toBeGreaterThanOrEqual(startedAt);
      },
    ),
    RUN_OPTIONS,
  ));
