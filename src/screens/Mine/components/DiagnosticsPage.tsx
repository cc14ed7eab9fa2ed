import Bug from 'lucide-react-native/icons/bug';
import Share from 'lucide-react-native/icons/share';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { EmptyState } from '../../../components/Card/EmptyState';
import { Column } from '../../../components/Layout/Flex';
import { ListPage } from '../../../components/Page/ListPage';
import { AppText } from '../../../components/Text/AppText';
import { showErrorToast } from '../../../components/Toast/showToast';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSetting';
import { selectDiagnostics } from '../../../redux/slices/deviceSlice';
import {
  formatVersions,
  shareDiagnostics,
} from '../../../redux/thunks/diagnostics';

export const DiagnosticsPage = ({ onBack }: { onBack?: () => void }) => {
  const { t, formatDateTime } = useLocalizer();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [isOn] = useSetting('diagnosticsOn');
  const entries = useAppSelector(selectDiagnostics)
    .map((entry, index) => ({ ...entry, key: String(index) }))
    .reverse();
  const emptyStateKey = isOn ? 'empty' : 'off';

  const handleShare = async () => {
    if (!(await dispatch(shareDiagnostics()))) {
      showErrorToast(t('mine.diagnostics.shareFailed'));
    }
  };

  return (
    <ListPage
      title={t('mine.pages.diagnostics')}
      onBack={onBack}
      overlap={
        <>
          <AppText variant="row">{formatVersions(device.getInfo())}</AppText>
          <AppText color="muted">{t('mine.diagnostics.summary')}</AppText>
          {entries.length > 0 && (
            <Button
              label={t('mine.diagnostics.share')}
              icon={Share}
              isCompact
              ignoresDoubleTap
              onPress={handleShare}
            />
          )}
        </>
      }
      items={entries}
      getKey={entry => entry.key}
      renderItem={({ at, code, routeName }) => (
        <Card accessible>
          <Column gap="none">
            <AppText variant="row">{code}</AppText>
            <AppText variant="detail" color="muted">
              {[formatDateTime(at), routeName].filter(Boolean).join(' · ')}
            </AppText>
          </Column>
        </Card>
      )}
      emptyState={
        <EmptyState
          icon={Bug}
          title={t(`mine.diagnostics.${emptyStateKey}.title`)}
          hint={t(`mine.diagnostics.${emptyStateKey}.hint`)}
        />
      }
    />
  );
};
