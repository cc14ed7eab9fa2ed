import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { SeededRandom } from '../support/SeededRandom';
import { TestApp } from '../support/TestApp';
import { createTime } from '../support/time';
import {
  OPENING_PERIODS_MS,
  type Scenario,
  SIMULATED_DURATION_MS,
} from './scenario';
import { SimulatedUser } from './SimulatedUser';
import {
  type FaultPeriod,
  MAX_INEXACT_DELAY_MS,
  type Opening,
  type Trace,
} from './trace';

const CALL_FAILURE_PROBABILITY = 0.1;
const REBOOT_COUNT = 3;
const FULL_WINDOW_COUNT = 61;

type TimedEvent = { at: number; run: () => void | Promise<void> };

/** One 14-day run of the app's store on a simulated phone. */
export class Simulation {
  private readonly scenario: Scenario;
  private readonly random: SeededRandom;
  private readonly app: TestApp;
  private readonly user: SimulatedUser;
  private readonly startedAt: number;
  private readonly openings: Opening[] = [];
  private readonly faultPeriods: FaultPeriod[] = [];
  private inexactFrom = Infinity;
  private isDuringOutage = false;

  constructor(scenario: Scenario) {
    this.scenario = scenario;
    this.random = new SeededRandom(scenario.seed);
    this.startedAt =
      createTime().now + this.random.drawInteger(0, 10 * HOUR_MS);
    this.app = new TestApp({ os: scenario.os, stoppedAt: this.startedAt });
    this.user = new SimulatedUser(this.app, scenario, this.random);
  }

  async recordTrace(): Promise<Trace> {
    const { scheduler, store } = this.app.phone;
    const failsAtRandom = () =>
      this.scenario.fault === 'failingCalls' &&
      this.random.drawBoolean(CALL_FAILURE_PROBABILITY);
    scheduler.shouldRejectRequest = () =>
      this.isDuringOutage || failsAtRandom();
    scheduler.shouldRejectCancel = failsAtRandom;
    await store.purchase();

    const openingTimes = this.listOpeningTimes();
    const events = [
      ...this.listFaultEvents(openingTimes),
      ...openingTimes.map(at => ({ at, run: () => this.openApp() })),
    ];
    for (const event of events.sort((first, second) => first.at - second.at)) {
      await this.waitInBackground(event.at);
      await event.run();
    }
    // The extra hour lets late alarms arrive; what falls due in it is not counted.
    const endedAt = this.startedAt + SIMULATED_DURATION_MS;
    await this.waitInBackground(Math.max(endedAt, this.getNow()) + HOUR_MS);
    return {
      startedAt: this.startedAt,
      endedAt,
      expected: this.user.oracle.finishRun(this.getNow()),
      deletionTimes: this.user.deletionTimes,
      notifications: scheduler.fired,
      openings: this.openings,
      faultPeriods: this.faultPeriods,
      inexactFrom: this.inexactFrom,
      overCapRequestCount: scheduler.overCapRequestCount,
    };
  }

  private getNow() {
    return this.app.phone.clock.getNow();
  }

  private drawTime() {
    return (
      this.startedAt + this.random.drawInteger(HOUR_MS, SIMULATED_DURATION_MS)
    );
  }

  private listOpeningTimes(): number[] {
    const periodMs = OPENING_PERIODS_MS[this.scenario.habit];
    const times = [this.startedAt];
    for (
      let offsetMs = periodMs;
      offsetMs < SIMULATED_DURATION_MS;
      offsetMs += periodMs
    ) {
      const jitterMs = this.random.drawInteger(-periodMs / 10, periodMs / 10);
      times.push(this.startedAt + offsetMs + jitterMs);
    }
    return times;
  }

  private listFaultEvents(openingTimes: number[]): TimedEvent[] {
    switch (this.scenario.fault) {
      case 'reboots':
        return Array.from({ length: REBOOT_COUNT }, () => ({
          at: this.drawTime(),
          run: () => this.rebootPhone(),
        }));
      case 'revokedExactAlarms':
        return this.scenario.os === 'android'
          ? [{ at: this.drawTime(), run: () => this.revokeExactAlarms() }]
          : [];
      case 'outage': {
        // An outage does most harm when it covers an opening.
        const at =
          this.random.drawItem(openingTimes.slice(1)) ?? this.drawTime();
        const endAt = at + this.random.drawInteger(HOUR_MS, 12 * HOUR_MS);
        return [
          { at, run: () => this.setOutage(true) },
          { at: endAt, run: () => this.setOutage(false) },
        ];
      }
      default:
        return [];
    }
  }

  /** The system ends the background process every few hours. */
  private async waitInBackground(until: number) {
    while (this.getNow() < until) {
      const durationMs = this.random.drawInteger(MINUTE_MS, 6 * HOUR_MS);
      await this.app.advanceBy(Math.min(durationMs, until - this.getNow()));
      if (this.random.drawBoolean()) {
        this.app.killProcess();
      }
    }
  }

  private async openApp() {
    const { scheduler } = this.app.phone;
    const { isDuringOutage } = this;
    const openedAt = this.getNow();
    if (!isDuringOutage) {
      for (const period of this.faultPeriods) {
        period.until = Math.min(period.until, openedAt);
      }
    }
    const warnings = await this.user.visitApp();
    const closedAt = this.getNow();
    const pending = await scheduler.pending();
    const isRestored =
      pending.length >= FULL_WINDOW_COUNT &&
      pending.every(
        ({ id, fireAt }) => fireAt <= closedAt || scheduler.alarmTimes.has(id),
      );
    this.openings.push({
      ...warnings,
      openedAt,
      closedAt,
      isRestored,
      isDuringOutage,
    });
  }

  /** The period lasts until the next opening unless the caller ends it. */
  private startFaultPeriod(kind: FaultPeriod['kind']): FaultPeriod {
    const period = { kind, from: this.getNow(), until: Infinity };
    this.faultPeriods.push(period);
    return period;
  }

  private dropAlarms(): FaultPeriod {
    this.app.killProcess();
    this.app.phone.scheduler.dropAlarms();
    return this.startFaultPeriod('noAlarms');
  }

  /** Half of the Android reboots withhold the boot broadcast that re-arms the alarms. */
  private async rebootPhone() {
    const period = this.dropAlarms();
    await this.app.advanceBy(this.random.drawInteger(MINUTE_MS, 8 * HOUR_MS));
    if (this.scenario.os === 'ios' || this.random.drawBoolean()) {
      period.until = this.getNow();
      this.app.phone.scheduler.restoreAlarms();
      await this.app.advanceBy(0);
    }
  }

  private revokeExactAlarms() {
    const { scheduler } = this.app.phone;
    this.inexactFrom = this.dropAlarms().from;
    scheduler.deliverySettings = {
      ...scheduler.deliverySettings,
      exactAlarmsAllowed: false,
    };
    scheduler.getDeliveryDelayMs = () =>
      this.random.drawInteger(0, MAX_INEXACT_DELAY_MS);
  }

  private setOutage(isDuringOutage: boolean) {
    this.isDuringOutage = isDuringOutage;
    if (isDuringOutage) {
      this.startFaultPeriod('outage');
    }
  }
}
