import { DEFAULT_SETTINGS } from '../../../src/domain/settings/defaultSettings';
import { startSession } from '../../../src/domain/special/session';
import { updateSettings } from '../../../src/redux/thunks/settings';
import {
  createCountdown,
  createMemoryItem,
  createOneOffTask,
  createRepeatTask,
  createSpecialPlan,
} from '../../support/builders';
import {
  COVERAGE_NOTICE,
  createFiveMinuteTask,
  createTaskAt,
  findRequest,
  getStartForDueTime,
  listRequests,
} from '../../support/reminderHelpers';
import { launchTestApp } from '../../support/TestApp';
import { createTime, parseLocalTime } from '../../support/time';

describe('quiet hours', () => {
  const NIGHT_ITEM = createMemoryItem({
    startAt: getStartForDueTime('2027-01-08 03:00'),
  });

  test.each([
    ['2027-01-07 22:59', 'sound'],
    ['2027-01-07 23:00', 'quiet'],
    ['2027-01-08 06:59', 'quiet'],
    ['2027-01-08 07:00', 'sound'],
  ])(
    'give a review at %s the style "%s", on time',
    async (dueTime, alertStyle) => {
      const item = createMemoryItem({ startAt: getStartForDueTime(dueTime) });
      const app = await launchTestApp({ memoryItems: [item] });
      expect(findRequest(app, item.title)).toMatchObject({
        fireAt: parseLocalTime(dueTime),
        alertStyle,
      });
    },
  );

  test('do not silence a task', async () => {
    const app = await launchTestApp({
      tasks: [createTaskAt('2027-01-08 03:00', 'Medicine')],
    });
    expect(findRequest(app, 'Medicine').alertStyle).toBe('sound');
  });

  test.each([
    ['switched off', { quietHoursOn: false }],
    ['moved', { quietHours: { startMinute: 13 * 60, endMinute: 14 * 60 } }],
  ])('let a pending review ring once they are %s', async (_, changes) => {
    const app = await launchTestApp({ memoryItems: [NIGHT_ITEM] });
    await app.dispatch(updateSettings(changes));
    expect(findRequest(app, NIGHT_ITEM.title).alertStyle).toBe('sound');
  });

  test('silence a coverage notice that stands for a review', async () => {
    const endAt = parseLocalTime('2027-01-07 13:00');
    const app = await launchTestApp({
      tasks: [createFiveMinuteTask({ endAt })],
      memoryItems: [NIGHT_ITEM],
    });
    expect(findRequest(app, COVERAGE_NOTICE).alertStyle).toBe('quiet');
  });

  test('silence a digest that starts with a review', async () => {
    const app = await launchTestApp({
      tasks: [createFiveMinuteTask(), createTaskAt('2027-01-08 15:00', 'Rent')],
      memoryItems: [NIGHT_ITEM],
    });
    expect(findRequest(app, NIGHT_ITEM.title).alertStyle).toBe('quiet');
  });
});

test('switching the sound off rewrites every pending reminder', async () => {
  const app = await launchTestApp({ tasks: [createRepeatTask()] });
  await app.dispatch(updateSettings({ soundOn: false }));
  expect(listRequests(app).map(({ alertStyle }) => alertStyle)).toEqual(
    Array(61).fill('vibrate'),
  );
});

describe('a change of language', () => {
  test('rewrites pending reminders', async () => {
    const app = await launchTestApp({ tasks: [createOneOffTask()] });
    await app.dispatch(updateSettings({ language: 'zh' }));
    expect(findRequest(app, 'Rent').body).toBe('15:00 到点了');
  });

  test('rewrites a reminder with unchanged text, whose buttons Android has stored', async () => {
    const app = await launchTestApp({
      tasks: [createOneOffTask({ note: 'By transfer' })],
    });
    const schedule = jest.spyOn(app.phone.scheduler, 'schedule');
    await app.dispatch(updateSettings({ language: 'zh' }));
    expect(app.phone.scheduler.labels.actions.done).toBe('完成');
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('applies in a process that a delivery started', async () => {
    const settings = { ...DEFAULT_SETTINGS, language: 'zh' as const };
    const app = await launchTestApp(
      { tasks: [createRepeatTask()], settings },
      { os: 'android' },
    );
    app.killProcess();
    await app.advanceTo('2027-01-07 09:30');
    expect(findRequest(app, 'Water').body).toBe('11:00 到点了');
  });
});

describe('text that looks like markup or a template', () => {
  const title = '<b>{{count}}</b> $t(common.save) $& 100%';

  test.each([
    ['task', { tasks: [createOneOffTask({ title })] }],
    ['review', { memoryItems: [createMemoryItem({ title })] }],
    [
      'countdown',
      { countdowns: [createCountdown({ title, noticeDays: [3] })] },
    ],
    [
      'plan',
      {
        activeSession: startSession(
          createSpecialPlan({ name: title }),
          'run',
          createTime().now,
        ),
      },
    ],
  ])('stays text in the title of a %s', async (_, data) => {
    const app = await launchTestApp(data);
    expect(listRequests(app)[0].title).toBe(title);
  });

  test.each([
    ['a note', { tasks: [createOneOffTask({ note: title })] }],
    [
      'a review group',
      { memoryItems: ['a', 'b'].map(id => createMemoryItem({ id, title })) },
    ],
    [
      'a digest',
      {
        tasks: [
          createFiveMinuteTask(),
          createOneOffTask(),
          createTaskAt('2027-01-07 16:00', title),
        ],
      },
    ],
  ])('stays text in the body of %s', async (_, data) => {
    const app = await launchTestApp(data);
    expect(listRequests(app).map(({ body }) => body)).toContainEqual(
      expect.stringContaining(title),
    );
  });
});

test('an id with reserved characters is escaped in the link', async () => {
  const app = await launchTestApp({
    tasks: [createOneOffTask({ id: 'a&b=c/d' })],
  });
  expect(findRequest(app, 'Rent').link).toBe('tasks?id=a%26b%3Dc%2Fd');
});
