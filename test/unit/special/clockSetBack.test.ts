import {
  pauseSession,
  resumeSession,
  stopSession,
} from '../../../src/domain/special/session';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time/units';
import { syncWithClock } from '../../../src/redux/thunks/lifecycle';
import { updateSession } from '../../../src/redux/thunks/sessions';
import { startSessionTicks } from '../../../src/redux/thunks/sessionTicks';
import { launchWithRun, readDial, readStoredRecords } from './runHelpers';

const launchTenMinutesIn = async () => {
  const app = await launchWithRun();
  await app.advanceBy(10 * MINUTE_MS);
  return app;
};

test('a visible countdown continues through a small clock correction', async () => {
  const app = await launchTenMinutesIn();
  await app.dispatch(startSessionTicks(() => {}));
  await app.advanceBy(40 * SECOND_MS);
  app.phone.clock.adjustBy(-20 * SECOND_MS);
  await app.advanceBy(SECOND_MS);
  expect(readDial(app)).toBe('work 1/2 14:19');
});

test('a set-back that the store and the countdown both notice is corrected once', async () => {
  const app = await launchTenMinutesIn();
  await app.dispatch(startSessionTicks(() => {}));
  app.phone.clock.adjustBy(-HOUR_MS);
  await app.dispatch(syncWithClock());
  await app.advanceBy(SECOND_MS);
  expect(readDial(app)).toBe('work 1/2 14:59');
});

test('the alerts move with the clock', async () => {
  const app = await launchTenMinutesIn();
  app.phone.clock.adjustBy(-HOUR_MS);
  await app.dispatch(syncWithClock());
  expect(await app.listPending()).toEqual([
    '2027-01-07 08:25 Focus',
    '2027-01-07 08:30 Focus',
    '2027-01-07 08:55 Focus',
  ]);
});

test('progress survives a set-back while the app is killed', async () => {
  const app = await launchTenMinutesIn();
  await app.sendToBackground();
  app.killProcess();
  app.phone.clock.adjustBy(-HOUR_MS);
  await app.openApp();
  expect(readDial(app)).toBe('work 1/2 15:00');
});

test('a set-back during a pause changes nothing', async () => {
  const app = await launchTenMinutesIn();
  await app.dispatch(updateSession(pauseSession));
  app.phone.clock.adjustBy(-HOUR_MS);
  await app.dispatch(updateSession(resumeSession));
  await app.advanceBy(MINUTE_MS);
  expect(readDial(app)).toBe('work 1/2 14:00');
});

test('a run stopped just after a set-back keeps its work and does not end before it starts', async () => {
  const app = await launchTenMinutesIn();
  app.phone.clock.adjustBy(-HOUR_MS);
  await app.dispatch(updateSession(stopSession));
  const [record] = await readStoredRecords(app);
  expect(record).toMatchObject({ workedSec: 600, endedAt: record.startedAt });
});
