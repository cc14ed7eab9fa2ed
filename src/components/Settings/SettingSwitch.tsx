import { useLocalizer } from '../../hooks/useLocalizer';
import { useSetting } from '../../hooks/useSetting';
import { SwitchRow } from '../Form/SwitchRow';

type Props = {
  name:
    | 'diagnosticsOn'
    | 'makeUpDayNoticeOn'
    | 'quietHoursOn'
    | 'soundOn'
    | 'tollFreeNoticeOn';
};

/** A labelled switch that reads and saves one setting. */
export const SettingSwitch = ({ name }: Props) => {
  const { t } = useLocalizer();
  const [value, saveValue] = useSetting(name);
  return (
    <SwitchRow
      label={t(`mine.switches.${name}.label`)}
      hint={t(`mine.switches.${name}.hint`)}
      value={value}
      onChange={saveValue}
    />
  );
};
