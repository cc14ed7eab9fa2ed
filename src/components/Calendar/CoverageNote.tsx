import Info from 'lucide-react-native/icons/info';
import {
  FIRST_PUBLISHED_YEAR,
  getScheduleCoverage,
} from '../../domain/calendar/holidays';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { DayNumber } from '../../types/time';
import { Callout } from '../Status/Callout';

/** States that the app has no holiday schedule for `day`; empty when it has. */
export const CoverageNote = ({ day }: { day: DayNumber }) => {
  const { t } = useLocalizer();
  const coverage = getScheduleCoverage(day);
  if (coverage === 'published') {
    return null;
  }
  return (
    <Callout
      icon={Info}
      message={t(`calendar.coverage.${coverage}`, {
        year: FIRST_PUBLISHED_YEAR,
      })}
    />
  );
};
