import type { Instant } from '../../types/time';

export type CancelTimer = () => void;

export interface Clock {
  getNow(): Instant;
  /** The device's current IANA zone, read from the system on every call. */
  getTimeZoneId(): string;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
