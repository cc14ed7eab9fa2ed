import type { ReactNode } from 'react';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Dialog } from './Dialog';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

/** Asks before a destructive action. */
export const ConfirmDialog = ({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  ...dialogProps
}: Props) => {
  const { t } = useLocalizer();
  return (
    <Dialog
      {...dialogProps}
      onDismiss={onCancel}
      actions={[
        {
          label: cancelLabel ?? t('common.cancel'),
          variant: 'plain',
          onPress: onCancel,
        },
        { label: confirmLabel, variant: 'dangerFilled', onPress: onConfirm },
      ]}
    />
  );
};
