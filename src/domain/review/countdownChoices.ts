import { compactText } from '../../utils/compactText';
import type { CountdownStatus } from '../countdown/countdownOrder';

export const MAX_CHOICE_COUNT = 5;

const normalizeText = (text: string): string => compactText(text).toLowerCase();

/**
 * The nearest countdowns that match `query` and still have an eve. The selected
 * one is always offered, so that a tie cannot be out of sight.
 */
export const listCountdownChoices = (
  statuses: CountdownStatus[],
  selectedId: string | null,
  query: string,
) => {
  const searchText = normalizeText(query);
  const matches = statuses.filter(
    ({ countdown, daysLeft }) =>
      daysLeft > 0 && normalizeText(countdown.title).includes(searchText),
  );
  const nearest = matches.slice(0, MAX_CHOICE_COUNT);
  return {
    choices: statuses.filter(
      status => status.countdown.id === selectedId || nearest.includes(status),
    ),
    matchCount: matches.length,
  };
};
