// Imports nothing from the app: the rules are restated as plain arithmetic.

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** The wait before each of the eight reviews. */
export const REVIEW_GAPS_MS = [0.5, 11.5, 12, 24, 48, 72, 192, 360].map(
  hours => hours * HOUR_MS,
);

export type OracleTask = { title: string; firstAt: number; stepMs: number };

export type OracleItem = { title: string; stage: number; dueAt: number };

export type ExpectedReminder = {
  kind: 'task' | 'review' | 'phase';
  title: string;
  dueAt: number;
  /** When the user reviewed or deleted the record. */
  settledAt: number;
};

/** Follows what the user does and lists the reminders that were due to them. Titles are unique. */
export class Oracle {
  readonly tasks = new Set<OracleTask>();
  readonly items = new Set<OracleItem>();
  private readonly expected: ExpectedReminder[] = [];

  removeTask(task: OracleTask, now: number): void {
    const { title, firstAt, stepMs } = task;
    this.tasks.delete(task);
    for (let dueAt = firstAt; dueAt <= now; dueAt += stepMs) {
      this.expected.push({ kind: 'task', title, dueAt, settledAt: now });
    }
  }

  removeItem(item: OracleItem, now: number): void {
    const { title, dueAt } = item;
    this.items.delete(item);
    if (dueAt <= now) {
      this.expected.push({ kind: 'review', title, dueAt, settledAt: now });
    }
  }

  /** `item` must be due. */
  reviewItem(item: OracleItem, isRemembered: boolean, now: number): void {
    this.removeItem(item, now);
    const stage = isRemembered ? item.stage + 1 : 0;
    if (stage < REVIEW_GAPS_MS.length) {
      this.items.add({ ...item, stage, dueAt: now + REVIEW_GAPS_MS[stage] });
    }
  }

  startPlan({ name: title, workMin, restMin, cycles }, now: number): void {
    let dueAt = now;
    for (let index = 0; index < 2 * cycles - 1; index += 1) {
      dueAt += (index % 2 === 0 ? workMin : restMin) * MINUTE_MS;
      this.expected.push({ kind: 'phase', title, dueAt, settledAt: Infinity });
    }
  }

  /** Ends the run and returns everything that fell due, oldest first. */
  finishRun(now: number): ExpectedReminder[] {
    this.tasks.forEach(task => this.removeTask(task, now));
    this.items.forEach(item => this.removeItem(item, now));
    return this.expected
      .filter(({ dueAt }) => dueAt <= now)
      .sort((first, second) => first.dueAt - second.dueAt);
  }
}
