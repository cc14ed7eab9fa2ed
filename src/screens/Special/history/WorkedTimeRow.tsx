import type { ReactNode } from 'react';
import { Column, Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { formatWorkedTime } from '../../../i18n/describeSession';

type Props = {
  title: string;
  detail: string;
  workedSec: number;
  leading?: ReactNode;
};

export const WorkedTimeRow = ({ title, detail, workedSec, leading }: Props) => {
  const localizer = useLocalizer();
  return (
    <Row gap="md">
      {leading}
      <Column gap="none" fills>
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color="muted">
          {detail}
        </AppText>
      </Column>
      <AppText variant="row">{formatWorkedTime(workedSec, localizer)}</AppText>
    </Row>
  );
};
