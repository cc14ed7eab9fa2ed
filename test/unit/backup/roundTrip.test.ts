import fc from 'fast-check';
import { parseBackup } from '../../../src/domain/backup/parseBackup';
import { serializeBackup } from '../../../src/domain/backup/serializeBackup';
import { isTaskDone } from '../../../src/domain/tasks/taskStatus';
import { createTimeZone } from '../../../src/domain/time/timeZone';
import { wipeAllData } from '../../../src/redux/thunks/backup';
import { FORMAT_1_TEXT } from '../../support/backups';
import { launchTestApp } from '../../support/TestApp';
import { createTime } from '../../support/time';
import {
  exportText,
  importContents,
  readSortedExport,
} from './support/appBackups';
import { userDataArbitrary } from './support/userDataArbitrary';

const { now } = createTime();

const zoneArbitrary = fc.constantFrom(
  ...['Asia/Shanghai', 'America/St_Johns', 'Asia/Kathmandu', 'UTC'].map(
    createTimeZone,
  ),
);

describe('random data', () => {
  test('keeps every field between any two time zones', () => {
    fc.assert(
      fc.property(
        userDataArbitrary,
        zoneArbitrary,
        zoneArbitrary,
        (data, exportZone, importZone) => {
          const exportTime = { now, zone: exportZone };
          const text = Buffer.from(
            serializeBackup(data, exportTime),
          ).toString();

          expect(parseBackup(text, { now, zone: importZone })).toEqual({
            ok: true,
            value: {
              ...data,
              exportedAt: now,
              // A series with no occurrence left is written as done.
              tasks: data.tasks.map(task =>
                isTaskDone(task, exportTime)
                  ? { ...task, state: 'done' }
                  : task,
              ),
            },
          });
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  });

  test('gives identical records and reminders after export, wipe, import and restart', async () => {
    await fc.assert(
      fc.asyncProperty(userDataArbitrary, async data => {
        const app = await launchTestApp(data);
        const text = await exportText(app);
        const expectedRecords = await readSortedExport(app);
        const expectedRequests = new Map(app.phone.scheduler.requests);

        await app.dispatch(wipeAllData());
        await importContents(app, text);
        expect(app.phone.scheduler.requests).toEqual(expectedRequests);

        await app.restartApp();
        expect(await readSortedExport(app)).toEqual(expectedRecords);
      }),
      { seed: 2, numRuns: 25, endOnFailure: true },
    );
  });
});

describe('the released format-1 file', () => {
  test('opens whole', async () => {
    const app = await launchTestApp();

    await importContents(app, FORMAT_1_TEXT);

    expect(JSON.parse(await exportText(app))).toMatchObject(
      JSON.parse(FORMAT_1_TEXT),
    );
  });

  test('schedules its reminders', async () => {
    const app = await launchTestApp();

    await importContents(app, FORMAT_1_TEXT);

    expect((await app.listPending()).slice(0, 5)).toEqual([
      '2027-01-07 08:45 打卡',
      expect.stringMatching(/^2027-01-07 09:05 .*陋室铭/),
      '2027-01-07 10:00 喝水',
      '2027-01-07 14:00 喝水',
      '2027-01-07 15:00 开会',
    ]);
  });
});
