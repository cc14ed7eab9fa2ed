import isEqual from 'fast-deep-equal';
import { SYSTEM_SLOT_COUNT } from '../../domain/reminders/planReminders';
import { hasReminderKind } from '../../domain/reminders/reminderId';
import { SECOND_MS } from '../../domain/time/units';
import type { ReminderSummary } from '../../types/reminder';
import type { Clock } from '../clock/Clock';
import type {
  LiveCountdown,
  ReminderRequest,
  ReminderScheduler,
  SchedulerLabels,
} from './ReminderScheduler';

/** Replacing an alarm this close to its time could make it fire twice. A dead one is reported as missed. */
export const REPLACEMENT_CUTOFF_MS = 3 * SECOND_MS;

const MAX_ATTEMPT_COUNT = 3;

type Replacement = {
  listed: ReminderSummary[];
  /** Listed reminders that stay as they are. */
  keptIds: string[];
  /** Nearest first. */
  requests: ReminderRequest[];
  /** The coverage notice, given the first request that the system refused. */
  createNotice: (firstRefused?: ReminderRequest) => ReminderRequest | null;
};

/** Sends the scheduler only what differs from what this process last sent. */
export class ReminderWriter {
  /** True when a scheduler call has failed for good since `prepareRefill` began. */
  hasFailed = false;
  private readonly scheduler: ReminderScheduler;
  private readonly clock: Clock;
  private pendingIds = new Set<string>();
  private readonly sentRequests = new Map<string, ReminderRequest>();
  private sentConditions: string | null = null;
  private sentLiveCountdown: LiveCountdown | null | undefined;

  constructor(scheduler: ReminderScheduler, clock: Clock) {
    this.scheduler = scheduler;
    this.clock = clock;
  }

  /** Makes the next refill send everything again, since a listed alarm can be dead. */
  invalidateSentState(): void {
    this.sentConditions = null;
  }

  /** Starts a refill. A change of `labels` or `systemState` rewrites every reminder. */
  async prepareRefill(
    labels: SchedulerLabels,
    systemState: unknown,
  ): Promise<void> {
    this.hasFailed = false;
    const conditions = JSON.stringify([labels, systemState]);
    if (conditions === this.sentConditions) {
      return;
    }
    this.sentConditions = conditions;
    this.sentRequests.clear();
    this.sentLiveCountdown = undefined;
    if (!(await this.attemptCall(() => this.scheduler.configure(labels)))) {
      this.invalidateSentState();
    }
  }

  /** Resolves to false when the system refuses every attempt. */
  scheduleRequest(request: ReminderRequest): Promise<boolean> {
    return this.attemptCall(() => this.scheduler.schedule(request));
  }

  /**
   * Replaces the listed reminders and returns the requests that are left
   * without an alarm. The previous coverage notice is cancelled last, so it
   * still announces the gap if the system refuses everything else.
   */
  async replaceReminders({
    listed,
    keptIds,
    requests,
    createNotice,
  }: Replacement): Promise<ReminderRequest[]> {
    this.trackListed(listed);
    const currentIds = new Set(keptIds.concat(requests.map(({ id }) => id)));
    const obsolete = listed.filter(({ id }) => !currentIds.has(id));
    const previousNotice = obsolete.find(
      ({ id, fireAt }) =>
        fireAt > this.clock.getNow() && hasReminderKind(id, ['coverageEnd']),
    );
    for (const { id } of obsolete.filter(other => other !== previousNotice)) {
      await this.cancelReminder(id);
    }

    // One slot is the notice's, whether or not a previous notice holds it.
    const maxPendingCount = SYSTEM_SLOT_COUNT - (previousNotice ? 0 : 1);
    for (const request of requests) {
      if (!this.isUpToDate(request)) {
        await this.writeRequest(request, maxPendingCount);
      }
    }
    const refused = requests.filter(({ id }) => !this.pendingIds.has(id));
    await this.replaceNotice(previousNotice?.id, createNotice(refused[0]));
    return refused;
  }

  async setLiveCountdown(countdown: LiveCountdown | null): Promise<void> {
    if (!isEqual(countdown, this.sentLiveCountdown)) {
      await this.scheduler.setLiveCountdown(countdown);
      this.sentLiveCountdown = countdown;
    }
  }

  private async replaceNotice(
    previousId: string | undefined,
    notice: ReminderRequest | null,
  ): Promise<void> {
    const cancelPrevious = async () => {
      if (previousId !== undefined && previousId !== notice?.id) {
        await this.cancelReminder(previousId);
      }
    };
    if (!notice || this.pendingIds.size >= SYSTEM_SLOT_COUNT) {
      await cancelPrevious();
    }
    if (notice && !this.isUpToDate(notice)) {
      await this.writeRequest(notice, SYSTEM_SLOT_COUNT);
    }
    if (notice && this.pendingIds.has(notice.id)) {
      await cancelPrevious();
    }
  }

  private trackListed(listed: ReminderSummary[]): void {
    this.pendingIds = new Set(listed.map(({ id }) => id));
    for (const id of this.sentRequests.keys()) {
      if (!this.pendingIds.has(id)) {
        this.sentRequests.delete(id);
      }
    }
  }

  private isUpToDate(request: ReminderRequest): boolean {
    return (
      this.pendingIds.has(request.id) &&
      (isEqual(request, this.sentRequests.get(request.id)) ||
        request.fireAt - this.clock.getNow() < REPLACEMENT_CUTOFF_MS)
    );
  }

  /** Over the cap iOS drops a reminder without an error, so that is never tried. */
  private async writeRequest(
    request: ReminderRequest,
    maxPendingCount: number,
  ) {
    const { id } = request;
    if (!this.pendingIds.has(id) && this.pendingIds.size >= maxPendingCount) {
      this.hasFailed = true;
    } else if (await this.scheduleRequest(request)) {
      this.pendingIds.add(id);
      this.sentRequests.set(id, request);
    }
  }

  private async cancelReminder(id: string): Promise<void> {
    if (
      this.pendingIds.has(id) &&
      (await this.attemptCall(() => this.scheduler.cancel(id)))
    ) {
      this.pendingIds.delete(id);
    }
  }

  private async attemptCall(call: () => Promise<void>): Promise<boolean> {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      try {
        await call();
        return true;
      } catch {
        // Reported through `hasFailed` if no attempt succeeds.
      }
    }
    this.hasFailed = true;
    return false;
  }
}
