import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { EmptyState } from '../../components/Card/EmptyState';
import { Page } from '../../components/Page/Page';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { handleLifecycleChange } from '../../redux/thunks/lifecycle';

type Props = { cause: 'readFailed' | 'newerVersion' };

export const LoadFailureScreen = ({ cause }: Props) => {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  return (
    <Page title={t('common.appName')}>
      <EmptyState
        icon={DatabaseZap}
        title={t('shell.loadFailure.title')}
        hint={t(`shell.loadFailure.${cause}`)}
        action={{
          label: t('common.retry'),
          onPress: () => dispatch(handleLifecycleChange(true)),
        }}
      />
    </Page>
  );
};
