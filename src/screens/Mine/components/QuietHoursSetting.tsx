import { useState } from 'react';
import { DailyWindowField } from '../../../components/Form/DailyWindowField';
import { SettingsCell } from '../../../components/Settings/SettingsCell';
import { SettingSwitch } from '../../../components/Settings/SettingSwitch';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useSetting } from '../../../hooks/useSetting';
import type { DailyWindow } from '../../../types/time';

export const QuietHoursSetting = () => {
  const { t } = useLocalizer();
  const [isOn] = useSetting('quietHoursOn');
  const [savedHours, saveHours] = useSetting('quietHours');
  // An empty window stays on screen, unsaved, so that its other end can be moved.
  const [emptyHours, setEmptyHours] = useState<DailyWindow | null>(null);

  const handleChange = (hours: DailyWindow) => {
    const isEmpty = hours.startMinute === hours.endMinute;
    setEmptyHours(isEmpty ? hours : null);
    if (!isEmpty) {
      saveHours(hours);
    }
  };

  return (
    <SettingsCell>
      <SettingSwitch name="quietHoursOn" />
      {isOn && (
        <DailyWindowField
          label={t('mine.quietHours.label')}
          error={emptyHours ? t('mine.quietHours.sameTime') : undefined}
          value={emptyHours ?? savedHours}
          onChange={handleChange}
        />
      )}
    </SettingsCell>
  );
};
