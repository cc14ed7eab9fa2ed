import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '../../../components/Button/IconButton';
import { InlineField } from '../../../components/Form/InlineField';
import { useLocalizer } from '../../../hooks/useLocalizer';

export const QuickAddField = () => {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';

  const submitSentence = () => {
    if (hasText) {
      Keyboard.dismiss();
      navigation.navigate('TaskEditor', { text });
      setText('');
    }
  };

  return (
    <InlineField
      icon={PencilLine}
      label={t('tasks.quickAdd.label')}
      placeholder={t('tasks.quickAdd.placeholder')}
      enterKeyHint="go"
      value={text}
      onChangeText={setText}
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
