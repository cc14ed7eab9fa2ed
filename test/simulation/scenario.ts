import { DAY_MS, HOUR_MS } from '../../src/domain/time/units';

export const SIMULATED_DURATION_MS = 14 * DAY_MS;

export const SYSTEMS = ['ios', 'android'] as const;

export const USERS = ['a', 'b', 'c'] as const;

export const OPENING_PERIODS_MS = {
  'every 4 h': 4 * HOUR_MS,
  daily: DAY_MS,
  'every 3 days': 3 * DAY_MS,
  never: Infinity,
};

export const HABITS = Object.keys(
  OPENING_PERIODS_MS,
) as (keyof typeof OPENING_PERIODS_MS)[];

const FAULTS = [
  'none',
  'reboots',
  'revokedExactAlarms',
  'failingCalls',
  'outage',
] as const;

export type Scenario = {
  os: (typeof SYSTEMS)[number];
  user: (typeof USERS)[number];
  hasPlan: boolean;
  habit: (typeof HABITS)[number];
  fault: (typeof FAULTS)[number];
  seed: number;
};

/** Android gets fewer seeds: it refills at each delivery, so one run holds many more refills. */
const SEED_COUNTS = { ios: 15, android: 5 };

/** All 2,400 runs. The seed of a run is its index. */
export const SCENARIOS: Scenario[] = SYSTEMS.flatMap(os =>
  Array<typeof os>(SEED_COUNTS[os]).fill(os),
)
  .flatMap(os => USERS.map(user => ({ os, user })))
  .flatMap(fields => [false, true].map(hasPlan => ({ ...fields, hasPlan })))
  .flatMap(fields => HABITS.map(habit => ({ ...fields, habit })))
  .flatMap(fields => FAULTS.map(fault => ({ ...fields, fault })))
  .map((fields, seed) => ({ ...fields, seed }));
