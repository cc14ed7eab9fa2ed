import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { BarChart, type ChartBar } from '../../../components/Chart/BarChart';
import { Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { toDateParts } from '../../../domain/time/dayNumber';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectDailyReviewCounts } from '../../../redux/selectors/reviews';
import { styles } from './LoadChart.styles';

export const LoadChart = memo(() => {
  const { t, today, formatRelativeDay } = useLocalizer();
  const counts = useAppSelector(selectDailyReviewCounts, shallowEqual);
  const title = t('review.load.title', { dayCount: counts.length });
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  const bars = counts.map((count, index): ChartBar => {
    const day = today + index;
    return {
      key: day,
      value: count,
      label: String(toDateParts(day).day),
      description: t('review.load.day', { day: formatRelativeDay(day), count }),
      tone: day === today ? 'warning' : undefined,
    };
  });
  return (
    <>
      <Row style={styles.heading}>
        <AppText role="heading" variant="row">
          {title}
        </AppText>
        <AppText variant="detail" color="muted">
          {t('review.load.count', { count: totalCount })}
        </AppText>
      </Row>
      <BarChart label={title} bars={bars} />
    </>
  );
});
