import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import { selectDeliveryLog } from '../../src/redux/slices/deviceSlice';
import { selectHasSchedulingFailed } from '../../src/redux/slices/remindersSlice';
import { selectActiveSession } from '../../src/redux/slices/sessionsSlice';
import type { SaveThunk } from '../../src/redux/thunks/commitChange';
import { deleteRecord, saveDraft } from '../../src/redux/thunks/records';
import { dismissMissedReminders } from '../../src/redux/thunks/reminderControls';
import { recordReview } from '../../src/redux/thunks/reviews';
import { startPlan } from '../../src/redux/thunks/sessions';
import { createSuccess } from '../../src/utils/result';
import { createSpecialPlan } from '../support/builders';
import type { SeededRandom } from '../support/SeededRandom';
import type { TestApp } from '../support/TestApp';
import { Oracle, REVIEW_GAPS_MS } from './Oracle';
import type { Scenario } from './scenario';
import {
  createItems,
  createRepeat,
  createTasks,
  toItemRecord,
  toTaskRecord,
} from './users';

const PLAN = createSpecialPlan({ cycles: 12 });

const REPLACEMENT_PROBABILITY = 0.2;
const REMEMBER_PROBABILITY = 0.9;

/** Does each thing both in the app and in the oracle. */
export class SimulatedUser {
  readonly oracle = new Oracle();
  readonly deletionTimes = new Map<string, number>();
  private readonly app: TestApp;
  private readonly scenario: Scenario;
  private readonly random: SeededRandom;
  private visitCount = 0;

  constructor(app: TestApp, scenario: Scenario, random: SeededRandom) {
    this.app = app;
    this.scenario = scenario;
    this.random = random;
  }

  /** Opens the app, uses it for at least two minutes and leaves. Returns the warnings it showed. */
  async visitApp() {
    const { app, random } = this;
    await app.openApp();
    if (this.visitCount === 0) {
      await this.addRecords();
    }
    this.visitCount += 1;
    await this.reviewDueItems();
    if (random.drawBoolean(REPLACEMENT_PROBABILITY)) {
      await this.replaceRepeat();
      await this.replaceItem();
    }
    if (this.scenario.hasPlan && !selectActiveSession(app.getState())) {
      this.oracle.startPlan(PLAN, this.getNow());
      await this.saveChange(startPlan(PLAN));
    }
    await app.advanceBy(2 * MINUTE_MS);
    const { missed } = selectDeliveryLog(app.getState());
    const showedSchedulingBanner = selectHasSchedulingFailed(app.getState());
    await app.dispatch(dismissMissedReminders());
    await app.sendToBackground();
    return { missed, showedSchedulingBanner };
  }

  private getNow() {
    return this.app.phone.clock.getNow();
  }

  private async saveChange(thunk: SaveThunk<unknown>) {
    const result = await this.app.dispatch(thunk);
    if (!result.ok) {
      throw new Error(`Change failed with code "${result.error.code}"`);
    }
  }

  private async addRecords() {
    const now = this.getNow();
    const tasks = createTasks(this.scenario.user, now, this.random);
    const items = createItems(this.scenario.user, now, this.random);
    tasks.forEach(task => this.oracle.tasks.add(task));
    items.forEach(item => this.oracle.items.add(item));
    await this.app.loadData({
      tasks: tasks.map(task => toTaskRecord(task, now)),
      memoryItems: items.map(toItemRecord),
    });
  }

  private async reviewDueItems() {
    const dueItems = [...this.oracle.items].filter(
      ({ dueAt }) => dueAt <= this.getNow() - MINUTE_MS,
    );
    for (const item of dueItems) {
      const isRemembered = this.random.drawBoolean(REMEMBER_PROBABILITY);
      this.oracle.reviewItem(item, isRemembered, this.getNow());
      await this.saveChange(
        recordReview(
          item.title,
          item.dueAt,
          isRemembered ? 'reviewed' : 'forgot',
        ),
      );
      await this.app.advanceBy(
        this.random.drawInteger(10 * SECOND_MS, 20 * SECOND_MS),
      );
    }
  }

  private async replaceRepeat() {
    const now = this.getNow();
    const removed = this.random.drawItem(
      [...this.oracle.tasks].filter(({ stepMs }) => stepMs < Infinity),
    );
    const added = createRepeat(
      `New task ${this.visitCount}`,
      removed.stepMs,
      now,
      this.random,
    );
    this.deletionTimes.set(removed.title, now);
    this.oracle.removeTask(removed, now);
    this.oracle.tasks.add(added);
    await this.saveChange(deleteRecord('tasks', removed.title));
    await this.saveChange(
      saveDraft('tasks', toTaskRecord(added, now), createSuccess),
    );
  }

  private async replaceItem() {
    const now = this.getNow();
    const removed = this.random.drawItem(
      [...this.oracle.items].filter(({ dueAt }) => dueAt > now + MINUTE_MS),
    );
    if (!removed) {
      return;
    }
    const added = {
      title: `New item ${this.visitCount}`,
      stage: 0,
      dueAt: now + REVIEW_GAPS_MS[0],
    };
    this.deletionTimes.set(removed.title, now);
    this.oracle.removeItem(removed, now);
    this.oracle.items.add(added);
    await this.saveChange(deleteRecord('memoryItems', removed.title));
    await this.saveChange(
      saveDraft('memoryItems', toItemRecord(added), createSuccess),
    );
  }
}
