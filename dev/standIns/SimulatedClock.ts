import type { CancelTimer, Clock } from '../../src/services/clock/Clock';
import type { Instant } from '../../src/types/time';

type Timer = { dueAt: Instant; callback: () => void };

/** A clock that runs with the system's or stands still. Its timers fire in `runDueTimers`. */
export class SimulatedClock implements Clock {
  timeZoneId: string;
  private readonly isStopped: boolean;
  /** The current time when stopped, else the lead over the system clock. */
  private offsetMs: number;
  private readonly timers = new Set<Timer>();

  constructor(timeZoneId: string, stoppedAt: Instant | null) {
    this.timeZoneId = timeZoneId;
    this.isStopped = stoppedAt !== null;
    this.offsetMs = stoppedAt ?? 0;
  }

  getNow(): Instant {
    return this.offsetMs + (this.isStopped ? 0 : Date.now());
  }

  getTimeZoneId(): string {
    return this.timeZoneId;
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueAt: this.getNow() + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Lets time pass up to `instant`. */
  advanceTo(instant: Instant): void {
    this.offsetMs += Math.max(0, instant - this.getNow());
  }

  /** Sets the clock as a user would. No time passes, so timers keep their remaining delays. */
  adjustBy(deltaMs: number): void {
    this.offsetMs += deltaMs;
    for (const timer of this.timers) {
      timer.dueAt += deltaMs;
    }
  }

  runDueTimers(): void {
    const dueTimers = Array.from(this.timers)
      .filter(timer => timer.dueAt <= this.getNow())
      .sort((first, second) => first.dueAt - second.dueAt);
    for (const timer of dueTimers) {
      if (this.timers.delete(timer)) {
        timer.callback();
      }
    }
  }
}
