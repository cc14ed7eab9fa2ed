import {
  flushPromises,
  PLATFORM_NAMES,
  type PlatformName,
} from '../support/loadReactNative';
import { loadScheduler, NOW } from '../support/loadScheduler';
import { EVENT_TYPES } from '../support/notifeeNativeModule';

const PRESS_EVENT = { type: 'press', id: 'rent', link: 'tasks/rent' };
const DONE_EVENT = {
  type: 'action',
  id: 'rent',
  action: 'done',
  actionTarget: 'rent-target',
};

/** `launchDetail` holds the fields of the initial notification, if there is one. */
const subscribeListener = async (os: PlatformName, launchDetail?: object) => {
  const context = await loadScheduler(os);
  const { notification } = await context.scheduleReminder();
  context.nativeModule.getInitialNotification.mockResolvedValue(
    launchDetail ? { notification, ...launchDetail } : null,
  );
  const listener = jest.fn().mockResolvedValue(undefined);
  const unsubscribe = context.scheduler.subscribe(listener);
  await flushPromises();
  const createEvent = (type: number, actionId = 'default') => ({
    type,
    detail: { notification, pressAction: { id: actionId } },
  });
  return { ...context, listener, unsubscribe, createEvent };
};

describe.each(PLATFORM_NAMES)('reminder events on %s', os => {
  describe.each(['emitForegroundEvent', 'emitBackgroundEvent'] as const)(
    '%s',
    emitterName => {
      it.each([
        [{ type: 'delivered', id: 'rent' }, EVENT_TYPES.delivered, 'default'],
        [PRESS_EVENT, EVENT_TYPES.press, 'default'],
        [DONE_EVENT, EVENT_TYPES.actionPress, 'done'],
      ])('reports %j', async (expected, type, actionId) => {
        const context = await subscribeListener(os);
        await context[emitterName](context.createEvent(type, actionId));
        expect(context.listener.mock.calls).toEqual([[expected]]);
      });
    },
  );

  it.each([
    ['a dismissal', EVENT_TYPES.dismissed, 'default'],
    ['the creation of a trigger', EVENT_TYPES.triggerCreated, 'default'],
    ['an unknown button', EVENT_TYPES.actionPress, 'archive'],
  ])('ignores %s', async (_, type, actionId) => {
    const context = await subscribeListener(os);
    await context.emitBackgroundEvent(context.createEvent(type, actionId));
    expect(context.listener).not.toHaveBeenCalled();
  });

  it('reports a double tap on a button once', async () => {
    const context = await subscribeListener(os);
    const event = context.createEvent(EVENT_TYPES.actionPress, 'done');
    await context.emitBackgroundEvent(event);
    await context.emitBackgroundEvent(event);
    expect(context.listener).toHaveBeenCalledTimes(1);
  });

  it('reports a second tap five seconds later', async () => {
    const context = await subscribeListener(os);
    context.emitForegroundEvent(context.createEvent(EVENT_TYPES.press));
    jest.setSystemTime(NOW + 5000);
    context.emitForegroundEvent(context.createEvent(EVENT_TYPES.press));
    expect(context.listener).toHaveBeenCalledTimes(2);
  });

  it('reports nothing after unsubscribing', async () => {
    const context = await subscribeListener(os);
    context.unsubscribe();
    context.emitForegroundEvent(context.createEvent(EVENT_TYPES.press));
    await context.emitBackgroundEvent(context.createEvent(EVENT_TYPES.press));
    expect(context.listener).not.toHaveBeenCalled();
  });

  it('removes the notification whose button was pressed', async () => {
    const { nativeModule, emitBackgroundEvent, createEvent } =
      await subscribeListener(os);
    await emitBackgroundEvent(createEvent(EVENT_TYPES.actionPress, 'done'));
    await flushPromises();
    const removeDisplayed =
      os === 'ios'
        ? nativeModule.cancelDisplayedNotification
        : nativeModule.cancelAllNotificationsWithIds;
    expect(removeDisplayed.mock.calls.flat(2)).toContain('rent');
  });
});

describe('Android headless task', () => {
  it('stays alive for a duplicate until the listener has finished', async () => {
    const context = await subscribeListener('android');
    const event = context.createEvent(EVENT_TYPES.actionPress, 'done');
    context.listener.mockReturnValue(
      new Promise(resolve => setTimeout(resolve, 1000)),
    );
    const onTaskEnd = jest.fn();
    context.emitForegroundEvent(event);
    context.emitBackgroundEvent(event).then(onTaskEnd);

    await jest.advanceTimersByTimeAsync(999);
    expect(onTaskEnd).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onTaskEnd).toHaveBeenCalled();
  });

  it('ignores the delivery of the live countdown', async () => {
    const context = await subscribeListener('android');
    await context.scheduler.setLiveCountdown({
      endsAt: NOW + 1000,
      title: 'Work',
      body: '',
      link: 'tools/special',
    });
    const [[notification]] =
      context.nativeModule.displayNotification.mock.calls;
    await context.emitBackgroundEvent({
      type: EVENT_TYPES.delivered,
      detail: { notification },
    });
    expect(context.listener).not.toHaveBeenCalled();
  });
});

describe('initial notification', () => {
  const TAP = { pressAction: { id: 'default' } };

  it('reports the tap that launched the app', async () => {
    const { listener } = await subscribeListener('android', TAP);
    expect(listener.mock.calls).toEqual([[PRESS_EVENT]]);
  });

  it('reports that tap once when it also arrives as an event', async () => {
    const context = await subscribeListener('android', TAP);
    await context.emitBackgroundEvent(context.createEvent(EVENT_TYPES.press));
    expect(context.listener).toHaveBeenCalledTimes(1);
  });

  it('reports a button as an action, not as a tap', async () => {
    const { listener } = await subscribeListener('android', {
      pressAction: { id: 'done' },
    });
    expect(listener.mock.calls).toEqual([[DONE_EVENT]]);
  });

  it('ignores a launch intent restored from Recents', async () => {
    const { listener } = await subscribeListener('android', {});
    expect(listener).not.toHaveBeenCalled();
  });

  it('is not read on iOS', async () => {
    const { listener } = await subscribeListener('ios', TAP);
    expect(listener).not.toHaveBeenCalled();
  });
});
