import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Button } from '../Button/Button';
import { Page } from './Page';

type Props = {
  title: string;
  onBack?: () => void;
  onEdit: () => void;
  onDelete: () => Promise<{ ok: boolean }>;
  /** Called once `onDelete` has succeeded. */
  onDeleted: () => void;
  children: ReactNode;
};

/** The detail page of a record, with Edit in the title bar and Delete at the end. */
export const RecordPage = ({
  title,
  onBack,
  onEdit,
  onDelete,
  onDeleted,
  children,
}: Props) => {
  const { t } = useLocalizer();

  const handleDelete = async () => {
    if ((await onDelete()).ok) {
      onDeleted();
    }
  };

  return (
    <Page
      title={title}
      onBack={onBack}
      action={{ icon: Pencil, label: t('common.edit'), onPress: onEdit }}
    >
      {children}
      <Button
        label={t('common.delete')}
        icon={Trash}
        variant="dangerOutlined"
        ignoresDoubleTap
        onPress={handleDelete}
      />
    </Page>
  );
};
