import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../../components/Card/EmptyState';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useTheme } from '../../../hooks/useTheme';
import { selectIsHistoryLoaded } from '../../../redux/slices/sessionsSlice';
import { loadFinishedSessions } from '../../../redux/thunks/sessions';

/** Reads the history if necessary, and renders `children` once it is loaded. */
export const HistoryLoader = ({ children }: { children: ReactNode }) => {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(selectIsHistoryLoaded);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isLoaded && !hasFailed) {
      dispatch(loadFinishedSessions()).then(({ ok }) => setHasFailed(!ok));
    }
  }, [dispatch, hasFailed, isLoaded]);

  if (isLoaded) {
    return children;
  }
  return hasFailed ? (
    <EmptyState
      icon={TriangleAlert}
      title={t('special.history.failedTitle')}
      hint={t('special.history.failedHint')}
      action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
    />
  ) : (
    <ActivityIndicator
      aria-label={t('special.history.loading')}
      color={colors.tones.primary.edge}
      size="large"
    />
  );
};
