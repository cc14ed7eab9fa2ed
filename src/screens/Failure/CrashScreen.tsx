import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { EmptyState } from '../../components/Card/EmptyState';
import { Page } from '../../components/Page/Page';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { logDiagnostic } from '../../redux/thunks/deviceData';

export const CrashScreen = ({ onRecover }: { onRecover: () => void }) => {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();

  useEffect(() => dispatch(logDiagnostic('screenCrashed')), [dispatch]);

  return (
    <Page title={t('common.appName')}>
      <EmptyState
        icon={TriangleAlert}
        title={t('shell.crash.title')}
        hint={t('shell.crash.hint')}
        action={{ label: t('shell.crash.action'), onPress: onRecover }}
      />
    </Page>
  );
};
