import { useFocusEffect } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback } from 'react';
import { EmptyState } from '../../../components/Card/EmptyState';
import { Page } from '../../../components/Page/Page';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectRunPageSession } from '../../../redux/selectors/sessions';
import { runPageFocusChanged } from '../../../redux/slices/sessionsSlice';
import { HistoryLoader } from '../components/HistoryLoader';
import type { DetailPageProps } from '../DetailPageProps';
import { SummaryPage } from './SummaryPage';
import { TimerPage } from './TimerPage';

export const RunPage = (props: DetailPageProps) => {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectRunPageSession);

  useFocusEffect(
    useCallback(() => {
      dispatch(runPageFocusChanged(true));
      return () => {
        dispatch(runPageFocusChanged(false));
      };
    }, [dispatch]),
  );

  if (!session) {
    return (
      <Page title={t('special.run.title')} onBack={props.onBack}>
        <HistoryLoader>
          <EmptyState
            icon={Timer}
            title={t('special.run.emptyTitle')}
            hint={t('special.run.emptyHint')}
          />
        </HistoryLoader>
      </Page>
    );
  }
  return session.phase === 'finished' ? (
    <SummaryPage {...props} session={session} />
  ) : (
    <TimerPage session={session} onBack={props.onBack} />
  );
};
