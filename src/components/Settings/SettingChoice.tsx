import { useLocalizer } from '../../hooks/useLocalizer';
import { useSetting } from '../../hooks/useSetting';
import type { Settings } from '../../types/settings';
import { ChoiceChips } from '../Form/ChoiceChips';
import { AppText } from '../Text/AppText';
import { SettingsCell } from './SettingsCell';

type ChoiceName = 'language' | 'textSize' | 'theme';

const OPTIONS: { [Name in ChoiceName]: Settings[Name][] } = {
  language: ['system', 'zh', 'en'],
  textSize: ['S', 'M', 'L'],
  theme: ['system', 'light', 'dark'],
};

/** A row of chips that reads and saves one setting. */
export const SettingChoice = ({ name }: { name: ChoiceName }) => {
  const { t } = useLocalizer();
  const [value, saveValue] = useSetting(name);
  const label = t(`mine.choices.${name}`);
  return (
    <SettingsCell>
      <AppText variant="row">{label}</AppText>
      <ChoiceChips
        label={label}
        options={OPTIONS[name]}
        getLabel={option => t(`mine.options.${option}`)}
        selected={value}
        onSelect={saveValue}
      />
    </SettingsCell>
  );
};
