import { useFocusEffect } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback } from 'react';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { InfoRow } from '../../../components/Card/InfoRow';
import { Icon } from '../../../components/Icon/Icon';
import { Column, Row } from '../../../components/Layout/Flex';
import { Page } from '../../../components/Page/Page';
import { AppText } from '../../../components/Text/AppText';
import { toWholeMinutes } from '../../../domain/special/history';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useStyles } from '../../../hooks/useStyles';
import { describeTiming, formatCycle } from '../../../i18n/describeSession';
import { HISTORY_ID } from '../../../navigation/specialDetailIds';
import { selectIsForeground } from '../../../redux/slices/appSlice';
import { selectHasUnseenSummary } from '../../../redux/slices/sessionsSlice';
import { markSummarySeen } from '../../../redux/thunks/sessions';
import type { SpecialSession } from '../../../types/special';
import type { DetailPageProps } from '../DetailPageProps';
import { createStyles } from './SummaryPage.styles';

export const SummaryPage = ({
  session,
  onBack,
  onClose,
  onSelect,
}: DetailPageProps & { session: SpecialSession }) => {
  const styles = useStyles(createStyles);
  const localizer = useLocalizer();
  const { t, formatDateTime } = localizer;
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const isUnseen = useAppSelector(selectHasUnseenSummary);
  const outcome = session.stoppedEarly ? 'stopped' : 'finished';

  useFocusEffect(
    useCallback(() => {
      if (isForeground && isUnseen) {
        dispatch(markSummarySeen());
      }
    }, [dispatch, isForeground, isUnseen]),
  );

  return (
    <Page
      title={t('special.summary.title')}
      onBack={onBack}
      overlap={
        <Column accessible gap="xs" style={styles.result}>
          <Row gap="xs">
            <Icon icon={CircleCheck} color="success" />
            <AppText variant="section" color="success">
              {t(`special.summary.${outcome}`)}
            </AppText>
          </Row>
          <AppText variant="display" color="success" isCentered>
            {t('common.duration.minutes', {
              value: toWholeMinutes(session.workedSec),
            })}
          </AppText>
          <AppText color="success">{t('special.summary.totalWork')}</AppText>
        </Column>
      }
    >
      <Card>
        <Column gap="xs">
          <AppText variant="section">{session.plan.name}</AppText>
          <AppText variant="detail" color="muted">
            {describeTiming(session.plan, localizer)}
          </AppText>
        </Column>
        <InfoRow
          label={t('special.summary.cycleReached')}
          value={formatCycle(session)}
        />
        <InfoRow
          label={t('special.summary.started')}
          value={formatDateTime(session.startedAt)}
        />
        <InfoRow
          label={t('special.summary.ended')}
          value={formatDateTime(session.endedAt ?? session.phaseEndsAt)}
        />
      </Card>
      <Column>
        <Button label={t('common.done')} ignoresDoubleTap onPress={onClose} />
        <Button
          label={t('special.history.title')}
          icon={ChartColumn}
          variant="tinted"
          ignoresDoubleTap
          onPress={() => onSelect(HISTORY_ID)}
        />
      </Column>
    </Page>
  );
};
