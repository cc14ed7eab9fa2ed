import { EMPTY_USER_DATA } from '../../../src/db/database';
import { parseBackup } from '../../../src/domain/backup/parseBackup';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/defaultSettings';
import { describeBackupError } from '../../../src/i18n/describeBackupError';
import { getTranslator } from '../../../src/i18n/translator';
import { FORMAT_1_TEXT, toBackupText } from '../../support/backups';
import {
  createCountdown,
  createMemoryItem,
  createOneOffTask,
  createRepeatTask,
  createSpecialPlan,
} from '../../support/builders';
import { createTime, parseLocalTime } from '../../support/time';

const parseText = (text: string) => parseBackup(text, createTime());
const parseContents = (contents: object) => parseText(toBackupText(contents));
const toIsoTime = (time: string) => `2027-01-07T${time}:00+08:00`;

const COUNTDOWN = {
  id: 'countdown',
  title: 'Exam',
  targetDate: '2027-01-17',
  repeatYearly: false,
  createdAt: toIsoTime('08:00'),
};
const ITEM = {
  id: 'item',
  title: 'Vocab list 3',
  note: '',
  startAt: toIsoTime('08:00'),
  stage: 0,
  nextDueAt: toIsoTime('08:30'),
  state: 'active',
  history: [],
};
const ONE_OFF = {
  id: 'one-off',
  title: 'Rent',
  note: '',
  mode: 'once',
  at: toIsoTime('15:00'),
  intervalValue: null,
  intervalUnit: null,
  startAt: null,
  endAt: null,
  enabled: true,
  state: 'active',
  notificationIds: ['from-another-phone'],
};
const REPEAT = {
  ...ONE_OFF,
  id: 'repeat',
  title: 'Water',
  mode: 'interval',
  at: null,
  intervalValue: 2,
  intervalUnit: 'hour',
  startAt: toIsoTime('09:00'),
  endAt: toIsoTime('15:00'),
};
const PLAN = createSpecialPlan();
const SESSION = {
  id: 'session',
  planId: 'plan',
  startedAt: toIsoTime('07:00'),
  endedAt: toIsoTime('07:55'),
  phase: 'finished',
  cycleIndex: 1,
  phaseEndsAt: toIsoTime('07:55'),
  pausedRemainingSec: null,
  workedSec: 3000,
};
const PAUSED_SESSION = {
  ...SESSION,
  endedAt: null,
  phase: 'paused',
  pausedRemainingSec: 600,
  workedSec: 2400,
};

describe('a file with only the core fields', () => {
  test('gives the records that the app would create', () => {
    const { value } = parseContents({
      countdowns: [COUNTDOWN],
      memoryItems: [ITEM],
      tasks: [ONE_OFF, REPEAT],
      specialPlans: [PLAN],
    });

    expect(value).toEqual({
      ...EMPTY_USER_DATA,
      exportedAt: null,
      countdowns: [createCountdown()],
      memoryItems: [createMemoryItem()],
      tasks: [
        createOneOffTask(),
        createRepeatTask({ endAt: parseLocalTime('2027-01-07 15:00') }),
      ],
      specialPlans: [PLAN],
    });
  });

  test('takes defaults for missing and null settings', () => {
    const { value } = parseContents({
      settings: { theme: 'dark', soundOn: null },
    });

    expect(value.settings).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
  });

  test('derives a missing due time from the stage', () => {
    const { value } = parseContents({
      memoryItems: [{ ...ITEM, stage: 2, nextDueAt: undefined }],
    });

    expect(value.memoryItems[0].nextDueAt).toBe(
      parseLocalTime('2027-01-08 08:00'),
    );
  });

  test('keeps the work of a finished run whose plan was deleted', () => {
    const { value } = parseContents({ specialSessions: [SESSION] });

    expect(value.finishedSessions[0].dailyWork).toEqual([
      { date: '2027-01-07', workedSec: 3000 },
    ]);
  });

  test('gives a paused run its plan and remaining time', () => {
    const { value } = parseContents({
      specialPlans: [PLAN],
      specialSessions: [PAUSED_SESSION],
    });

    expect(value.activeSession).toMatchObject({
      plan: { name: 'Focus', workMin: 25, restMin: 5, cycles: 2 },
      pausedPhase: 'work',
      pausedRemainingSec: 600,
    });
  });
});

test.each([
  '2027-01-07T07:00:00Z',
  '2027-01-07T07:00:00.000000Z',
  '2027-01-07T15:00+08:00',
  '2027-01-07 15:00:00+0800',
  '2027-01-07T02:00:00-05',
])('reads the date-time %s', at => {
  const { value } = parseContents({ tasks: [{ ...ONE_OFF, at }] });

  expect(value.tasks[0].at).toBe(parseLocalTime('2027-01-07 15:00'));
});

describe('an invalid record', () => {
  test.each([
    ['countdowns', COUNTDOWN, 'title', '考'.repeat(41)],
    ['countdowns', COUNTDOWN, 'targetDate', '2027-02-30'],
    ['countdowns', COUNTDOWN, 'targetDate', '2101-01-01'],
    [
      'countdowns',
      { ...COUNTDOWN, calendar: 'lunar' },
      'targetDate',
      '1900-01-30',
    ],
    ['memoryItems', ITEM, 'stage', 9],
    ['memoryItems', ITEM, 'nextDueAt', '2199-12-31T23:00:00Z'],
    ['memoryItems', ITEM, 'note', 'x'.repeat(501)],
    ['tasks', ONE_OFF, 'title', '  '],
    ['tasks', ONE_OFF, 'mode', 'weekly'],
    ['tasks', ONE_OFF, 'at', null],
    ['tasks', ONE_OFF, 'at', '2027-01-07T15:00:00'],
    ['tasks', ONE_OFF, 'enabled', 'false'],
    ['tasks', REPEAT, 'intervalValue', 1.5],
    ['tasks', { ...REPEAT, intervalUnit: 'min' }, 'intervalValue', 4],
    ['tasks', REPEAT, 'endAt', toIsoTime('08:59')],
    ['specialPlans', PLAN, 'cycles', 13],
    ['specialSessions', SESSION, 'workedSec', -1],
    ['specialSessions', PAUSED_SESSION, 'planId', 'unknown'],
    ['specialSessions', PAUSED_SESSION, 'cycleIndex', 5],
    ['specialSessions', PAUSED_SESSION, 'pausedRemainingSec', null],
  ])(
    'case %#: in %s is reported with its field',
    (list, valid, field, value) => {
      const { error } = parseContents({
        specialPlans: [PLAN],
        [list]: [{ ...valid, [field]: value }],
      });

      expect(error).toMatchObject({ code: 'invalidRecord', list, field });
    },
  );

  test('is named by position and title in the message', () => {
    const { error } = parseContents({
      tasks: [ONE_OFF, { ...REPEAT, intervalUnit: 'week' }],
    });

    expect(describeBackupError(error, getTranslator('en'))).toBe(
      'The field intervalUnit is missing or not valid in record 2 of tasks: “Water”.',
    );
  });

  test('has its title shown as text, not as a template', () => {
    const title = '{{field}} $t(common.ok) $&';
    const { error } = parseContents({ tasks: [{ ...ONE_OFF, title, at: 1 }] });

    expect(describeBackupError(error, getTranslator('en'))).toContain(title);
  });
});

test.each([
  ['duplicateId', toBackupText({ tasks: [ONE_OFF, ONE_OFF] })],
  ['empty', ' \r\n'],
  ['invalidField', toBackupText({ tasks: {} })],
  ['invalidField', toBackupText({ settings: { theme: 'blue' } })],
  ['invalidField', toBackupText({ version: '1' })],
  ['notBackup', '{"app":"other","version":1}'],
  ['notBackup', 'null'],
  ['notJson', FORMAT_1_TEXT.slice(0, 500)],
  [
    'secondActiveSession',
    toBackupText({
      specialPlans: [PLAN],
      specialSessions: [PAUSED_SESSION, { ...PAUSED_SESSION, id: 'second' }],
    }),
  ],
])('case %#: refuses a file with code %s', (code, text) => {
  expect(parseText(text).error.code).toBe(code);
});

test('asks for an update when the version is higher', () => {
  const { error } = parseContents({ version: 2, tasks: 'another layout' });

  expect(describeBackupError(error, getTranslator('en'))).toContain(
    'update the app',
  );
});
