import ArrowRight from 'lucide-react-native/icons/arrow-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Keyboard } from 'react-native';
import { IconButton } from '../../../components/Button/IconButton';
import { InlineField } from '../../../components/Form/InlineField';
import { useLocalizer } from '../../../hooks/useLocalizer';

export type QuickAddProps = {
  text: string;
  onChangeText: (text: string) => void;
};

export const QuickAddField = ({
  text,
  onChangeText,
  onSubmit,
}: QuickAddProps & { onSubmit: (text: string) => void }) => {
  const { t } = useLocalizer();
  const hasText = text.trim() !== '';

  const submitSentence = () => {
    if (hasText) {
      Keyboard.dismiss();
      onSubmit(text);
      onChangeText('');
    }
  };

  return (
    <InlineField
      icon={PencilLine}
      label={t('tasks.quickAdd.label')}
      placeholder={t('tasks.quickAdd.placeholder')}
      enterKeyHint="go"
      value={text}
      onChangeText={onChangeText}
      onSubmitEditing={submitSentence}
      control={
        hasText && (
          <IconButton
            icon={ArrowRight}
            label={t('tasks.quickAdd.submit')}
            variant="filled"
            onPress={submitSentence}
          />
        )
      }
    />
  );
};
