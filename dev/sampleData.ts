import { BACKUP_APP, BACKUP_VERSION } from '../src/domain/backup/backupFormat';
import { REVIEW_OFFSETS_MS } from '../src/domain/review/curve';
import { toIsoDate } from '../src/domain/time/dayNumber';
import { toIsoDateTime } from '../src/domain/time/isoDateTime';
import { floorToMinute, HOUR_MS } from '../src/domain/time/units';
import { getInstantAt, getLocalDay } from '../src/domain/time/wallTime';
import type { Language, Settings } from '../src/types/settings';
import type { TimeContext } from '../src/types/time';

const PAST_RUN_DAYS = [1, 2, 2, 3, 4, 4, 4, 6, 8, 9, 9, 12, 15, 16, 22, 23];

/** A backup of one plausible user's records around `time`, within the free limits. */
export const createSampleBackup = (
  { now, zone }: TimeContext,
  language: Language,
  settings: Settings,
): string => {
  const today = getLocalDay(now, zone);
  const pickText = (en: string, zh: string) => ({ en, zh })[language];
  const formatTime = (dayOffset: number, hours: number) =>
    toIsoDateTime(getInstantAt(today + dayOffset, hours * 60, zone), zone);

  const createCurve = (hoursAgo: number, stage: number) => {
    const startAt = floorToMinute(now) - hoursAgo * HOUR_MS;
    return {
      startAt: toIsoDateTime(startAt, zone),
      stage,
      history: REVIEW_OFFSETS_MS.slice(0, stage).map((offsetMs, index) => ({
        at: toIsoDateTime(startAt + offsetMs, zone),
        result: 'reviewed',
        stageAfter: index + 1,
      })),
    };
  };

  return JSON.stringify({
    app: BACKUP_APP,
    version: BACKUP_VERSION,
    settings,
    countdowns: [
      {
        id: 'exam',
        title: pickText('Final exam', '期末考试'),
        targetDate: toIsoDate(today + 10),
        noticeDays: [1, 7],
      },
      {
        id: 'birthday',
        title: pickText('Mum’s birthday', '妈妈生日'),
        targetDate: '1968-03-06',
        repeatYearly: true,
        calendar: 'lunar',
        noticeDays: [0, 3],
      },
      {
        id: 'move',
        title: pickText('Moved to Hangzhou', '搬到杭州'),
        targetDate: toIsoDate(today - 128),
      },
    ],
    memoryItems: [
      {
        id: 'vocabulary',
        title: pickText('Vocabulary, unit 12', '六级词汇 第 12 单元'),
        note: 'diligent 勤奋的\nfleeting 短暂的\ncherish 珍惜',
        countdownId: 'exam',
        ...createCurve(26, 2),
      },
      {
        id: 'formulas',
        title: pickText('Trigonometric identities', '三角恒等变换公式'),
        note: 'sin 2α = 2 sin α cos α',
        ...createCurve(12.5, 1),
      },
      {
        id: 'essay',
        title: '陋室铭',
        articleId: 'loushi-ming',
        ...createCurve(120, 5),
      },
      {
        id: 'elements',
        title: pickText('The first twenty elements', '元素周期表前二十位'),
        ...createCurve(800, 8),
      },
    ],
    tasks: [
      {
        id: 'parcel',
        title: pickText('Collect the parcel', '取快递'),
        mode: 'once',
        at: formatTime(-1, 18.5),
      },
      {
        id: 'medicine',
        title: pickText('Take medicine', '吃药'),
        note: pickText('With food', '饭后服用'),
        mode: 'interval',
        intervalValue: 8,
        intervalUnit: 'hour',
        startAt: formatTime(-1, 6),
        endAt: formatTime(5, 22),
        activatedAt: formatTime(-1, 0),
        occurrenceLog: [6, 14, 22].map(hours => ({
          occurrenceAt: formatTime(-1, hours),
          outcome: 'done',
          recordedAt: formatTime(-1, hours + 0.25),
        })),
      },
      {
        id: 'clock-in',
        title: pickText('Clock in', '上班打卡'),
        mode: 'calendar',
        calendarRule: { kind: 'workdays' },
        startAt: formatTime(0, 8.75),
      },
      {
        id: 'rent',
        title: pickText('Pay the rent', '交房租'),
        mode: 'once',
        at: formatTime(9, 10),
        keepReminding: true,
      },
    ],
    specialPlans: [
      {
        id: 'focus',
        name: pickText('Deep work', '专注学习'),
        workMin: 25,
        restMin: 5,
        cycles: 4,
      },
    ],
    specialSessions: PAST_RUN_DAYS.map((daysAgo, index) => {
      const startHour = 9 + 4 * (index % 3);
      return {
        id: `run-${index}`,
        planId: 'focus',
        startedAt: formatTime(-daysAgo, startHour),
        endedAt: formatTime(-daysAgo, startHour + 2),
        phase: 'finished',
        cycleIndex: 3,
        workedSec: 100 * 60,
      };
    }),
  });
};
