import { getPhaseIndex } from '../../../src/domain/special/phases';
import { getRemainingSec } from '../../../src/domain/special/session';
import {
  formatCountdown,
  formatCycle,
} from '../../../src/i18n/describeSession';
import { selectRunPageSession } from '../../../src/redux/selectors/sessions';
import {
  loadFinishedSessions,
  skipSessionPhase,
  startPlan,
} from '../../../src/redux/thunks/sessions';
import { createSpecialPlan } from '../../support/builders';
import { launchTestApp, type TestApp } from '../../support/TestApp';
import { parseLocalTime } from '../../support/time';

/** Starts a 25/5 × 2 plan at 09:00 on 2027-01-07, unless the arguments say otherwise. */
export const launchWithRun = async (planFields = {}, phoneOptions = {}) => {
  const plan = createSpecialPlan(planFields);
  const app = await launchTestApp(
    { specialPlans: [plan] },
    { stoppedAt: parseLocalTime('2027-01-07 09:00'), ...phoneOptions },
  );
  await app.dispatch(startPlan(plan));
  return app;
};

/** What the dial shows, such as `work 2/2 15:00`. */
export const readDial = (app: TestApp) => {
  const session = selectRunPageSession(app.getState());
  if (session.phase === 'finished') {
    return 'finished';
  }
  const remainingSec = getRemainingSec(session, app.phone.clock.getNow());
  return `${session.phase} ${formatCycle(session)} ${formatCountdown(remainingSec)}`;
};

export const skipCurrentPhase = (app: TestApp) =>
  app.dispatch(
    skipSessionPhase(getPhaseIndex(selectRunPageSession(app.getState()))),
  );

/** Restarts the app, so that the records come from storage. */
export const readStoredRecords = async (app: TestApp) => {
  await app.restartApp();
  await app.dispatch(loadFinishedSessions());
  return app.getState().sessions.finished;
};
