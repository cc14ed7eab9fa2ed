import Cake from 'lucide-react-native/icons/cake';
import { EmptyState } from '../../components/Card/EmptyState';
import { Page } from '../../components/Page/Page';
import { calculateAgeFromInput } from '../../domain/calculators/birthInput';
import { useLinkedState } from '../../hooks/useLinkedState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { readTextParam } from '../../navigation/readTextParam';
import { useToolBack } from '../Tools/useToolBack';
import { AgeResult } from './components/AgeResult';
import { BirthFields } from './components/BirthFields';

export const AgeScreen = () => {
  const { t, today } = useLocalizer();
  const [input, updateInput] = useLinkedState(params => ({
    birthText: readTextParam(params, 'birth') ?? '',
    isLunar: readTextParam(params, 'lunar') === '1',
    isLeapMonth: readTextParam(params, 'leap') === '1',
  }));
  const age = input.birthText ? calculateAgeFromInput(input, today) : null;

  return (
    <Page
      title={t('tools.Age.title')}
      onBack={useToolBack()}
      overlap={
        <BirthFields
          input={input}
          error={age?.ok === false ? age.error : undefined}
          onChange={updateInput}
        />
      }
    >
      {age?.ok ? (
        <AgeResult age={age.value} />
      ) : (
        <EmptyState
          icon={Cake}
          title={t('calculators.age.emptyTitle')}
          hint={t('calculators.age.emptyHint')}
        />
      )}
    </Page>
  );
};
