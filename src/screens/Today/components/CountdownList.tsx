import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../../components/Card/EmptyState';
import { DeleteCountdownDialog } from '../../../components/Countdown/DeleteCountdownDialog';
import type { HeroProps } from '../../../components/Page/Hero';
import { ListPage } from '../../../components/Page/ListPage';
import type { PageFrameProps } from '../../../components/Page/PageFrame';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectCountdownStatuses } from '../../../redux/selectors/countdowns';
import type { Countdown } from '../../../types/countdown';
import { CountdownRow } from './CountdownRow';

type Props = PageFrameProps & HeroProps & { header?: ReactNode };

export const CountdownList = (pageProps: Props) => {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const statuses = useAppSelector(selectCountdownStatuses);
  const [countdownToDelete, setCountdownToDelete] = useState<Countdown | null>(
    null,
  );
  const openEditor = () => navigation.navigate('CountdownEditor');
  return (
    <>
      <ListPage
        {...pageProps}
        addAction={{ label: t('countdowns.add'), onPress: openEditor }}
        items={statuses}
        getKey={({ countdown }) => countdown.id}
        renderItem={status => (
          <CountdownRow {...status} onDelete={setCountdownToDelete} />
        )}
        emptyState={
          <EmptyState
            icon={Hourglass}
            title={t('countdowns.empty.title')}
            hint={t('countdowns.empty.hint')}
            action={{
              label: t('countdowns.empty.action'),
              onPress: openEditor,
            }}
          />
        }
      />
      {countdownToDelete && (
        <DeleteCountdownDialog
          countdown={countdownToDelete}
          onClose={() => setCountdownToDelete(null)}
        />
      )}
    </>
  );
};
