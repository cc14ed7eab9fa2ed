import { buildPlan, toPlanDraft } from '../../../src/domain/special/planDraft';
import {
  pauseSession,
  resumeSession,
  stopSession,
} from '../../../src/domain/special/session';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time/units';
import { deleteRecord, saveDraft } from '../../../src/redux/thunks/records';
import {
  skipSessionPhase,
  startPlan,
  updateSession,
} from '../../../src/redux/thunks/sessions';
import { createSpecialPlan } from '../../support/builders';
import { parseLocalTime } from '../../support/time';
import {
  launchWithRun,
  readDial,
  readStoredRecords,
  skipCurrentPhase,
} from './runHelpers';

describe.each(['ios', 'android'])('acceptance check 6 on %s', os => {
  test.each([
    [0, 'rest 1/2 00:30'],
    [60, 'work 2/2 00:30'],
  ])('90 s in the background from %i s in shows %s', async (seconds, dial) => {
    const app = await launchWithRun({ workMin: 1, restMin: 1 }, { os });
    await app.advanceBy(seconds * SECOND_MS);
    await app.sendToBackground();
    await app.advanceBy(90 * SECOND_MS);
    await app.openApp();
    expect(readDial(app)).toBe(dial);
  });
});

describe('starting', () => {
  test('a run keeps its own copy of an edited plan', async () => {
    const app = await launchWithRun();
    const draft = toPlanDraft(createSpecialPlan({ workMin: 1, cycles: 1 }));
    await app.dispatch(saveDraft('specialPlans', draft, buildPlan));
    await app.advanceTo('2027-01-07 09:30');
    expect(readDial(app)).toBe('work 2/2 25:00');
  });

  test('a run continues after its plan is deleted', async () => {
    const app = await launchWithRun();
    await app.dispatch(deleteRecord('specialPlans', 'plan'));
    await app.restartApp();
    expect(readDial(app)).toBe('work 1/2 25:00');
  });

  test('a second plan cannot start while one is active', async () => {
    const app = await launchWithRun();
    const otherPlan = createSpecialPlan({ id: 'other', workMin: 50 });
    expect((await app.dispatch(startPlan(otherPlan))).ok).toBe(false);
    expect(readDial(app)).toBe('work 1/2 25:00');
  });
});

describe('alerts', () => {
  test('every phase change and the end are announced with the app killed', async () => {
    const app = await launchWithRun();
    app.killProcess();
    await app.advanceTo('2027-01-07 11:00');
    expect(app.listFired()).toEqual([
      '2027-01-07 09:25 Focus',
      '2027-01-07 09:30 Focus',
      '2027-01-07 09:55 Focus',
    ]);
    expect(app.phone.scheduler.fired.map(({ body }) => body)).toEqual([
      'Rest for 5 min (1/2)',
      'Back to work for 25 min (2/2)',
      'Finished. Well done!',
    ]);
  });

  test('pause cancels the alerts and the live countdown', async () => {
    const app = await launchWithRun();
    await app.dispatch(updateSession(pauseSession));
    expect(await app.listPending()).toEqual([]);
    expect(app.phone.scheduler.liveCountdown).toBeNull();
  });

  test('resume schedules all that remain', async () => {
    const app = await launchWithRun();
    await app.advanceTo('2027-01-07 09:27');
    await app.dispatch(updateSession(pauseSession));
    await app.advanceTo('2027-01-07 10:00');
    await app.dispatch(updateSession(resumeSession));
    expect(await app.listPending()).toEqual([
      '2027-01-07 10:03 Focus',
      '2027-01-07 10:28 Focus',
    ]);
  });

  test('skip schedules all that remain', async () => {
    const app = await launchWithRun();
    await app.advanceTo('2027-01-07 09:10');
    await skipCurrentPhase(app);
    expect(await app.listPending()).toEqual([
      '2027-01-07 09:15 Focus',
      '2027-01-07 09:40 Focus',
    ]);
  });

  test('the live countdown follows the phases of a killed Android app', async () => {
    const app = await launchWithRun({}, { os: 'android' });
    app.killProcess();
    await app.advanceTo('2027-01-07 09:26');
    expect(app.phone.scheduler.liveCountdown.endsAt).toBe(
      parseLocalTime('2027-01-07 09:30'),
    );
  });
});

describe('pause, skip and stop', () => {
  test('a paused rest resumes as rest after a restart', async () => {
    const app = await launchWithRun();
    await app.advanceTo('2027-01-07 09:27');
    await app.dispatch(updateSession(pauseSession));
    await app.advanceTo('2027-01-08 09:00');
    await app.restartApp();
    await app.dispatch(updateSession(resumeSession));
    expect(readDial(app)).toBe('rest 1/2 03:00');
  });

  test('skipping the first work at 10 min gives 35 min', async () => {
    const app = await launchWithRun();
    await app.advanceBy(10 * MINUTE_MS);
    await skipCurrentPhase(app);
    await app.advanceBy(30 * MINUTE_MS);
    expect(await readStoredRecords(app)).toMatchObject([
      { workedSec: 35 * 60 },
    ]);
  });

  test('skipping the last work finishes the run', async () => {
    const app = await launchWithRun();
    await app.advanceTo('2027-01-07 09:31');
    await skipCurrentPhase(app);
    expect(await readStoredRecords(app)).toMatchObject([
      { workedSec: 26 * 60, stoppedEarly: false },
    ]);
  });

  test('a skip that arrives after its phase ended leaves the next phase alone', async () => {
    const app = await launchWithRun();
    const restIndex = 1;
    await app.advanceTo('2027-01-07 09:30');
    await app.dispatch(skipSessionPhase(restIndex));
    expect(readDial(app)).toBe('work 2/2 25:00');
  });

  test('stop saves a partial record', async () => {
    const app = await launchWithRun();
    await app.advanceTo('2027-01-07 09:37');
    await app.dispatch(updateSession(stopSession));
    expect(await readStoredRecords(app)).toMatchObject([
      {
        workedSec: 32 * 60,
        endedAt: parseLocalTime('2027-01-07 09:37'),
        stoppedEarly: true,
      },
    ]);
  });
});

describe('after the process dies', () => {
  test('opening at 09:40 shows Work 2/2 with 15:00 left', async () => {
    const app = await launchWithRun();
    app.killProcess();
    await app.advanceTo('2027-01-07 09:40');
    await app.openApp();
    expect(readDial(app)).toBe('work 2/2 15:00');
  });

  test('opening at 10:30 saves one record of 50 min that ended at 09:55', async () => {
    const app = await launchWithRun();
    app.killProcess();
    await app.advanceTo('2027-01-07 10:30');
    await app.openApp();
    expect(await readStoredRecords(app)).toMatchObject([
      { workedSec: 50 * 60, endedAt: parseLocalTime('2027-01-07 09:55') },
    ]);
  });
});

describe('with full storage', () => {
  test('the dial still moves to the next phase', async () => {
    const app = await launchWithRun();
    app.storage.failWrites();
    await app.advanceTo('2027-01-07 09:26');
    expect(readDial(app)).toBe('rest 1/2 04:00');
  });

  test('the record is saved once storage works again', async () => {
    const app = await launchWithRun();
    app.storage.failWrites();
    await app.advanceTo('2027-01-07 10:00');
    app.storage.clearFailures();
    await app.advanceBy(MINUTE_MS);
    expect(await readStoredRecords(app)).toMatchObject([
      { workedSec: 50 * 60 },
    ]);
  });
});
