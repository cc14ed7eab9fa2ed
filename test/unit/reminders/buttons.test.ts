import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import {
  deleteRecord,
  undoChange,
  updateRecord,
} from '../../../src/redux/thunks/records';
import { recordReview } from '../../../src/redux/thunks/reviews';
import { completeTask } from '../../../src/redux/thunks/tasks';
import {
  createMemoryItem,
  createOneOffTask,
  createRepeatTask,
} from '../../support/builders';
import { closeApp, pressButton } from '../../support/reminderHelpers';
import { launchTestApp } from '../../support/TestApp';
import { parseLocalTime } from '../../support/time';

const ITEM = createMemoryItem();

/** Lets the reminders up to `localTime` arrive, and leaves the app killed. */
const deliverUntil = async (localTime: string, data, options?) => {
  const app = await launchTestApp(data, options);
  await closeApp(app);
  await app.advanceTo(localTime);
  app.killProcess();
  return app;
};

const deliverRent = (fields = {}, options?) =>
  deliverUntil(
    '2027-01-07 15:02',
    { tasks: [createOneOffTask(fields)] },
    options,
  );

const deliverWater = (options?) =>
  deliverUntil('2027-01-07 09:02', { tasks: [createRepeatTask()] }, options);

const deliverReview = (options?) =>
  deliverUntil('2027-01-07 08:40', { memoryItems: [ITEM] }, options);

describe.each(['ios', 'android'])('with the app killed on %s', os => {
  test('Done completes a one-off', async () => {
    const app = await deliverRent({}, { os });
    await pressButton(app, 'done');
    await app.restartApp();
    expect(app.getState().tasks[0].state).toBe('done');
  });

  test('Done settles one occurrence of a repeat', async () => {
    const app = await deliverWater({ os });
    await pressButton(app, 'done');
    await app.restartApp();
    expect(app.getState().tasks[0]).toMatchObject({
      state: 'active',
      occurrenceLog: [
        { occurrenceAt: parseLocalTime('2027-01-07 09:00'), outcome: 'done' },
      ],
    });
  });

  test('Snooze reminds again 10 minutes after the press', async () => {
    const app = await deliverRent({}, { os });
    await pressButton(app, 'snooze');
    expect(await app.listPending()).toEqual(['2027-01-07 15:12 Rent']);
  });

  test.each([
    ['reviewed', '2027-01-07 20:10 Vocab list 3'],
    ['forgot', '2027-01-07 09:10 Vocab list 3'],
  ] as const)('"%s" schedules %s', async (action, expected) => {
    const app = await deliverReview({ os });
    await pressButton(app, action);
    expect((await app.listPending())[0]).toBe(expected);
  });
});

test('the handler finishes its work before the system may end the process', async () => {
  const app = await deliverRent();
  await app.phone.pressNotificationButton(
    app.phone.scheduler.fired[0],
    'snooze',
  );
  app.killProcess();
  expect(await app.listPending()).toEqual(['2027-01-07 15:12 Rent']);
});

describe('a review is recorded once', () => {
  test('after a double press of its button', async () => {
    const app = await deliverReview();
    await Promise.all([
      pressButton(app, 'reviewed'),
      pressButton(app, 'reviewed'),
    ]);
    expect(app.getState().memoryItems[0].history).toHaveLength(1);
  });

  test('after a double tap in the app', async () => {
    const app = await launchTestApp({ memoryItems: [ITEM] });
    const tapReviewed = () =>
      app.dispatch(recordReview(ITEM.id, ITEM.nextDueAt, 'reviewed'));
    await Promise.all([tapReviewed(), tapReviewed()]);
    expect(app.getState().memoryItems[0].history).toHaveLength(1);
  });

  test('when a button on its old notification is pressed later', async () => {
    const app = await deliverReview();
    await pressButton(app, 'reviewed');
    await app.advanceBy(DAY_MS);
    await pressButton(app, 'forgot', 0);
    expect(app.getState().memoryItems[0].stage).toBe(1);
  });
});

describe('a button on an old notification', () => {
  test('does not extend a snooze', async () => {
    const app = await deliverRent();
    await pressButton(app, 'snooze');
    await app.advanceBy(5 * MINUTE_MS);
    await pressButton(app, 'snooze');
    expect(await app.listPending()).toEqual(['2027-01-07 15:12 Rent']);
  });

  test('does not complete a one-off that has been moved', async () => {
    const app = await deliverRent();
    await app.openApp();
    const at = parseLocalTime('2027-01-08 15:00');
    await app.dispatch(
      updateRecord('tasks', 'one-off', task => ({ ...task, at })),
    );
    await pressButton(app, 'done');
    expect(await app.listPending()).toEqual(['2027-01-08 15:00 Rent']);
  });

  test('does not bring back a deleted task', async () => {
    const app = await deliverRent();
    await app.openApp();
    await app.dispatch(deleteRecord('tasks', 'one-off'));
    await pressButton(app, 'snooze');
    await app.restartApp();
    expect(app.getState().tasks).toEqual([]);
  });
});

test('a button and a simultaneous edit in the app both take effect', async () => {
  const app = await deliverWater();
  await app.openApp();
  await Promise.all([
    pressButton(app, 'done'),
    app.dispatch(
      updateRecord('tasks', 'repeat', task => ({ ...task, title: 'Tea' })),
    ),
  ]);
  await app.restartApp();
  expect(app.getState().tasks).toMatchObject([
    { title: 'Tea', occurrenceLog: [{ outcome: 'done' }] },
  ]);
});

test.each(['failReads', 'failWrites'] as const)(
  'a press that cannot be saved (%s) is announced',
  async injectFailure => {
    const app = await deliverRent();
    app.storage[injectFailure]();
    await pressButton(app, 'snooze');
    await app.advanceBy(MINUTE_MS);
    expect(app.listFired().at(-1)).toBe(
      '2027-01-07 15:02 Your tap was not saved',
    );
  },
);

test('a malformed action target changes nothing', async () => {
  const app = await deliverRent();
  const notification = { ...app.phone.scheduler.fired[0], actionTarget: '{' };
  await app.phone.pressNotificationButton(notification, 'done');
  expect(app.getState().tasks).toEqual([createOneOffTask()]);
});

test('a tap starts the app with a link to the item', async () => {
  const app = await deliverRent();
  await app.phone.tapNotification(app.phone.scheduler.fired[0]);
  expect(app.getState().app.pendingLink).toBe('tasks?id=one-off');
});

test('a snoozed reminder can be snoozed again', async () => {
  const app = await deliverRent();
  await pressButton(app, 'snooze');
  await app.advanceTo('2027-01-07 15:13');
  await pressButton(app, 'snooze');
  expect(await app.listPending()).toEqual(['2027-01-07 15:23 Rent']);
});

describe('keep reminding', () => {
  const getTime = (reminder: string) => reminder.slice(11, 16);

  test('repeats every 10 minutes, three times', async () => {
    const app = await deliverRent({ keepReminding: true });
    await app.advanceBy(2 * HOUR_MS);
    expect(app.listFired().map(getTime)).toEqual([
      '15:00',
      '15:10',
      '15:20',
      '15:30',
    ]);
  });

  test('stops once Done is pressed on a follow-up', async () => {
    const app = await deliverRent({ keepReminding: true });
    await app.advanceTo('2027-01-07 15:11');
    await pressButton(app, 'done');
    expect(await app.listPending()).toEqual([]);
  });

  test('starts again from the end of a snooze', async () => {
    const app = await deliverRent({ keepReminding: true });
    await pressButton(app, 'snooze');
    expect((await app.listPending()).map(getTime)).toEqual([
      '15:12',
      '15:22',
      '15:32',
      '15:42',
    ]);
  });
});

test.each([
  ['Reviewed', recordReview(ITEM.id, ITEM.nextDueAt, 'reviewed')],
  ['Forgot', recordReview(ITEM.id, ITEM.nextDueAt, 'forgot')],
  ['complete', completeTask('one-off')],
  ['delete', deleteRecord('tasks', 'one-off')],
])('undoing %s restores the reminders', async (_, thunk) => {
  const app = await launchTestApp({
    tasks: [createOneOffTask()],
    memoryItems: [ITEM],
  });
  await app.advanceBy(10 * MINUTE_MS);
  const pending = await app.listPending();
  const result = await app.dispatch(thunk);
  expect(await app.listPending()).not.toEqual(pending);
  await app.dispatch(undoChange(result.value));
  expect(await app.listPending()).toEqual(pending);
});
