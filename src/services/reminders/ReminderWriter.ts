import { SECOND_MS } from '../../domain/time/units';
import type { Clock } from '../clock/Clock';
import type {
  LiveCountdown,
  ReminderRequest,
  ReminderScheduler,
  SchedulerLabels,
} from './ReminderScheduler';

/** Replacing an alarm this close to its time could make it fire twice. */
const REPLACEMENT_CUTOFF_MS = 3 * SECOND_MS;

const retryOnce = (operation: () => Promise<void>): Promise<void> =>
  operation().catch(operation);

/** Sends the scheduler only what differs from what this process last sent. */
export class ReminderWriter {
  private readonly scheduler: ReminderScheduler;
  private readonly clock: Clock;
  /** The JSON of each request that this process scheduled, by id. */
  private sentRequests = new Map<string, string>();
  private sentConditions: string | null = null;
  private sentLiveCountdown: string | null = null;

  constructor(scheduler: ReminderScheduler, clock: Clock) {
    this.scheduler = scheduler;
    this.clock = clock;
  }

  /** Makes the next refill send everything again, since a listed alarm can be dead. */
  invalidate(): void {
    this.sentConditions = null;
  }

  /** Starts a refill. A change of `labels` or `systemState` rewrites every reminder. */
  async prepare(labels: SchedulerLabels, systemState: unknown): Promise<void> {
    const conditions = JSON.stringify([labels, systemState]);
    if (conditions === this.sentConditions) {
      return;
    }
    this.sentRequests.clear();
    this.sentLiveCountdown = null;
    await this.scheduler.configure(labels);
    this.sentConditions = conditions;
  }

  /** Resolves to false when the system refuses the request twice. */
  async schedule(request: ReminderRequest): Promise<boolean> {
    try {
      await retryOnce(() => this.scheduler.schedule(request));
      return true;
    } catch {
      return false;
    }
  }

  /**
   * Replaces the reminders in `listedIds` with `requests` and returns the
   * requests that failed. Cancelling first keeps the total under the cap.
   */
  async replace(
    listedIds: Set<string>,
    requests: ReminderRequest[],
  ): Promise<ReminderRequest[]> {
    const requestedIds = new Set(requests.map(request => request.id));
    for (const id of listedIds) {
      if (!requestedIds.has(id)) {
        await retryOnce(() => this.scheduler.cancel(id));
      }
    }

    const previousRequests = this.sentRequests;
    this.sentRequests = new Map();
    const failedRequests: ReminderRequest[] = [];
    for (const request of requests) {
      const json = JSON.stringify(request);
      const canKeepListed =
        listedIds.has(request.id) &&
        (previousRequests.get(request.id) === json ||
          request.fireAt - this.clock.getNow() < REPLACEMENT_CUTOFF_MS);
      if (canKeepListed || (await this.schedule(request))) {
        this.sentRequests.set(request.id, json);
      } else {
        failedRequests.push(request);
      }
    }
    return failedRequests;
  }

  async setLiveCountdown(countdown: LiveCountdown | null): Promise<void> {
    const json = JSON.stringify(countdown);
    if (json !== this.sentLiveCountdown) {
      await this.scheduler.setLiveCountdown(countdown);
      this.sentLiveCountdown = json;
    }
  }
}
