import { getTimeZone } from 'react-native-localize';
import type { Clock } from './Clock';

export const systemClock: Clock = {
  // eslint-disable-next-line no-restricted-syntax -- This is the Clock service.
  getNow: () => Date.now(),
  // The zone is read natively because Hermes keeps the launch-time zone.
  getTimeZoneId: () => getTimeZone(),
  startTimer: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
