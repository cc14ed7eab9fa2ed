import assert from 'node:assert/strict';
import { QUARANTINE_PREFIX } from '../../src/db/storageKeys';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { selectLoadStatus } from '../../src/redux/slices/appSlice';
import { selectUnreportedDamageCount } from '../../src/redux/slices/deviceSlice';
import { acknowledgeDamage } from '../../src/redux/thunks/deviceData';
import { handleLifecycleChange } from '../../src/redux/thunks/lifecycle';
import { loadFinishedSessions } from '../../src/redux/thunks/sessions';
import { pressNotificationButton } from './userActions';
import type { Walk } from './Walk';

const ZONE_IDS = [
  'Asia/Shanghai',
  'Europe/Berlin',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

/** Faults that stay armed during the user's next action, by name. */
export const FAULTS: Record<string, (walk: Walk) => void> = {
  failingWrites: ({ app, random }) => {
    app.storage.beforeWrite = () =>
      assert.ok(random.drawBoolean(), 'Injected write failure');
  },
  fullStorage: ({ app: { storage }, random }) => {
    storage.capacity = storage.measureSize() + random.drawInteger(0, 400);
  },
  failingScheduler: ({ app: { phone }, random }) => {
    phone.scheduler.shouldRejectRequest = () => random.drawBoolean(0.7);
    phone.scheduler.shouldRejectCancel = () => random.drawBoolean(0.7);
  },
  /** The process dies in one of its next calls, before or after the call takes effect. */
  processDeath: ({ app, random }) => {
    let remainingCallCount = random.drawInteger(1, 3);
    const failsCall = () => {
      remainingCallCount -= 1;
      if (remainingCallCount === 0) {
        app.killProcess();
      }
      return remainingCallCount === 0 && random.drawBoolean();
    };
    app.storage.beforeWrite = () => assert.ok(!failsCall(), 'Process killed');
    app.phone.scheduler.shouldRejectRequest = failsCall;
    app.phone.scheduler.shouldRejectCancel = failsCall;
  },
};

export const clearFaults = ({ app }: Walk): void => {
  app.storage.clearFailures();
  app.phone.scheduler.shouldRejectRequest = () => false;
  app.phone.scheduler.shouldRejectCancel = () => false;
};

const leaveApp = async ({ app, random }: Walk) => {
  await app.sendToBackground();
  if (random.drawBoolean()) {
    app.killProcess();
  }
};

const damageValue = async ({ app, confirmed, random }: Walk) => {
  // A launch removes the keys of replaced generations, which nothing reads.
  await app.restartApp();
  const activeSessionId = app.getState().sessions.active?.id;
  const { values } = app.storage;
  const key = random.drawItem(
    [...values.keys()].filter(other => !/:committed$|:quarantine:/.test(other)),
  );
  const text = values.get(key);
  const damagedText = random.drawItem([
    '',
    '7',
    '{"id":[]}',
    text.slice(0, -1),
    `\0${text}`,
  ]);
  app.killProcess();
  values.set(key, damagedText);

  const name = key.replace(/^v1:\w+:/, '');
  confirmed.setValue(name, undefined);
  confirmed.sessionIds.delete(
    name === 'activeSession' ? activeSessionId : name.replace('sessions:', ''),
  );

  await app.openApp();
  await app.dispatch(loadFinishedSessions());
  assert.ok(
    selectUnreportedDamageCount(app.getState()) > 0,
    `Damage to ${key} is not reported`,
  );
  const quarantined = JSON.stringify({ key, value: damagedText });
  assert.ok(
    values.get(key) === damagedText ||
      [...values].some(
        ([other, value]) =>
          other.startsWith(QUARANTINE_PREFIX) && value === quarantined,
      ),
    `The damaged value of ${key} is not kept`,
  );
  await app.dispatch(acknowledgeDamage());
};

/** What happens between two actions, by name. Each leaves the app open. */
export const DISRUPTIONS: Record<string, (walk: Walk) => Promise<void>> = {
  damagedValue: damageValue,
  restart: ({ app }) => app.restartApp(),
  waiting: ({ app, random }) =>
    app.advanceBy(random.drawInteger(MINUTE_MS, 30 * MINUTE_MS)),
  absence: async walk => {
    const { app, random } = walk;
    await leaveApp(walk);
    await app.advanceBy(
      random.drawInteger(0, random.drawBoolean(0.9) ? 3 * HOUR_MS : 2 * DAY_MS),
    );
    if (random.drawBoolean()) {
      await pressNotificationButton(walk);
    }
    await app.openApp();
  },
  forceStop: async ({ app, random }) => {
    app.killProcess();
    app.phone.scheduler.dropAlarms();
    await app.advanceBy(random.drawInteger(0, 2 * DAY_MS));
    await app.openApp();
  },
  clockJump: async walk => {
    const rangeMs = walk.random.drawItem([MINUTE_MS, DAY_MS, 200 * DAY_MS]);
    await leaveApp(walk);
    walk.app.phone.clock.adjustBy(walk.random.drawInteger(-rangeMs, rangeMs));
    await walk.app.openApp();
  },
  zoneJump: async ({ app, random }) => {
    app.phone.clock.timeZoneId = random.drawItem(ZONE_IDS);
    await (random.drawBoolean() ? app.restartApp() : app.advanceBy(MINUTE_MS));
  },
  failingReads: async ({ app, random }) => {
    const before = [
      new Map(app.storage.values),
      new Map(app.phone.scheduler.requests),
    ];
    app.storage.beforeRead = () =>
      assert.ok(random.drawBoolean(0.7), 'Injected read failure');
    await app.restartApp();
    if (selectLoadStatus(app.getState()) === 'readFailed') {
      assert.deepEqual(
        [app.storage.values, app.phone.scheduler.requests],
        before,
      );
    }
    app.storage.clearFailures();
    await app.dispatch(handleLifecycleChange(true));
  },
};
