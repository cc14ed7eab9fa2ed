import Info from 'lucide-react-native/icons/info';
import { Callout } from '../../../components/Status/Callout';
import {
  FIRST_PUBLISHED_YEAR,
  LAST_PUBLISHED_YEAR,
} from '../../../domain/calendar/holidays';
import { useLocalizer } from '../../../hooks/useLocalizer';
import type { MissingSchedule } from '../../../types/holiday';

export const NEAREST_PUBLISHED_YEARS: Record<MissingSchedule, number> = {
  beforeData: FIRST_PUBLISHED_YEAR,
  unpublished: LAST_PUBLISHED_YEAR,
};

export const MissingScheduleNote = ({
  coverage,
}: {
  coverage: MissingSchedule;
}) => {
  const { t } = useLocalizer();
  return (
    <Callout
      icon={Info}
      message={t(`calculators.missingSchedule.${coverage}`, {
        year: NEAREST_PUBLISHED_YEARS[coverage],
      })}
    />
  );
};
