import {
  DAY_MS,
  floorToMinute,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/domain/time/units';
import { getInstantAt, getLocalDay } from '../../src/domain/time/wallTime';
import {
  createMemoryItem,
  createOneOffTask,
  createRepeatTask,
} from '../support/builders';
import type { SeededRandom } from '../support/SeededRandom';
import { SHANGHAI } from '../support/time';
import { type OracleItem, type OracleTask, REVIEW_GAPS_MS } from './Oracle';
import type { Scenario } from './scenario';

export const RENT_TITLE = 'Rent';

const CHORE_STEPS_MS = [2, 4, 12, 24, 24, 24, 48, 168].map(
  hours => hours * HOUR_MS,
);

export const createRepeat = (
  title: string,
  stepMs: number,
  now: number,
  random: SeededRandom,
): OracleTask => ({
  title,
  stepMs,
  firstAt: floorToMinute(now + random.drawInteger(MINUTE_MS, stepMs)),
});

export const createTasks = (
  user: Scenario['user'],
  now: number,
  random: SeededRandom,
): OracleTask[] => {
  const createOneOff = (title: string, dayCount: number) => ({
    title,
    stepMs: Infinity,
    firstAt: getInstantAt(
      getLocalDay(now, SHANGHAI) + dayCount,
      random.drawInteger(8 * 60, 22 * 60),
      SHANGHAI,
    ),
  });
  const rent = createOneOff(RENT_TITLE, 9);
  const medicine = createRepeat('Medicine', 8 * HOUR_MS, now, random);
  const water = createRepeat('Water', 30 * MINUTE_MS, now, random);
  switch (user) {
    case 'a':
      return [rent, medicine, water];
    case 'b':
      return [
        rent,
        medicine,
        water,
        createRepeat('Stretch', 5 * MINUTE_MS, now, random),
      ];
    case 'c':
      return [
        rent,
        medicine,
        createOneOff('Dentist', random.drawInteger(1, 13)),
        createOneOff('Parcel', random.drawInteger(1, 13)),
        ...Array.from({ length: 16 }, (_, index) =>
          createRepeat(
            `Chore ${index}`,
            random.drawItem(CHORE_STEPS_MS),
            now,
            random,
          ),
        ),
      ];
  }
};

/** Items that were started in the last 29 days and reviewed on time. */
export const createItems = (
  user: Scenario['user'],
  now: number,
  random: SeededRandom,
): OracleItem[] =>
  Array.from({ length: user === 'c' ? 300 : 5 }, (_, index) => {
    let dueAt = now + REVIEW_GAPS_MS[0] - random.drawInteger(0, 29 * DAY_MS);
    let stage = 0;
    while (dueAt <= now) {
      stage += 1;
      dueAt += REVIEW_GAPS_MS[stage];
    }
    return { title: `Item ${index}`, stage, dueAt };
  });

export const toTaskRecord = (
  { title, firstAt, stepMs }: OracleTask,
  activatedAt: number,
) => {
  const fields = { id: title, title, activatedAt };
  if (stepMs === Infinity) {
    return createOneOffTask({ ...fields, at: firstAt });
  }
  const isWholeDays = stepMs % DAY_MS === 0;
  return createRepeatTask({
    ...fields,
    startAt: firstAt,
    intervalValue: stepMs / (isWholeDays ? DAY_MS : MINUTE_MS),
    intervalUnit: isWholeDays ? 'day' : 'min',
  });
};

export const toItemRecord = ({ title, stage, dueAt }: OracleItem) =>
  createMemoryItem({ id: title, title, stage, nextDueAt: dueAt });
