import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { Dialog } from '../../../components/Dialog/Dialog';
import { showErrorToast, showToast } from '../../../components/Toast/showToast';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { wipeAllData } from '../../../redux/thunks/backup';
import { getCurrentTranslator } from './getCurrentTranslator';

const WipeDialog = ({ onClose }: { onClose: () => void }) => {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'first' | 'second'>('first');
  const [isWiping, setIsWiping] = useState(false);

  const handleWipe = async () => {
    setIsWiping(true);
    const result = await dispatch(wipeAllData());
    onClose();
    if (result.ok) {
      showToast(dispatch(getCurrentTranslator())('backup.wipe.done'));
    } else {
      showErrorToast(t('backup.wipe.failed'));
    }
  };

  return (
    <Dialog
      title={t(`backup.wipe.${step}.title`)}
      message={t(`backup.wipe.${step}.message`)}
      onDismiss={onClose}
      actions={[
        {
          label: t('common.cancel'),
          variant: 'plain',
          disabled: isWiping,
          onPress: onClose,
        },
        {
          label: t(`backup.wipe.${step}.confirm`),
          variant: 'dangerFilled',
          isBusy: isWiping,
          // A double tap must not answer both questions.
          ignoresDoubleTap: true,
          onPress: step === 'first' ? () => setStep('second') : handleWipe,
        },
      ]}
    />
  );
};

export const WipeButton = () => {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('backup.wipe.label')}
        icon={Trash}
        variant="dangerOutlined"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <WipeDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
};
