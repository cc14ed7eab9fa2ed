import { ChoiceChips } from '../../../components/Form/ChoiceChips';
import { DailyWindowField } from '../../../components/Form/DailyWindowField';
import { FieldGroup } from '../../../components/Form/FieldGroup';
import { SwitchRow } from '../../../components/Form/SwitchRow';
import { TextField } from '../../../components/Form/TextField';
import { AppText } from '../../../components/Text/AppText';
import type { RepeatKind } from '../../../domain/tasks/scheduleDraft';
import { WEEKDAYS } from '../../../domain/time/dayNumber';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { toggleNumber } from '../../../utils/collections';
import type { ScheduleFieldProps } from './ScheduleFieldProps';

const REPEAT_KINDS: RepeatKind[] = [
  'interval',
  'workdays',
  'restDays',
  'weekdays',
  'monthly',
];
const DEFAULT_WINDOW = { startMinute: 9 * 60, endMinute: 18 * 60 };

export const RepeatOptions = ({
  schedule,
  errors,
  onChange,
}: ScheduleFieldProps) => {
  const { t, formatWeekday } = useLocalizer();
  const { repeatKind, weekdays, dailyWindow } = schedule;
  const supportsWindow =
    repeatKind === 'interval' && schedule.intervalUnit !== 'day';
  return (
    <>
      <FieldGroup label={t('tasks.editor.repeatKind')}>
        <ChoiceChips
          label={t('tasks.editor.repeatKind')}
          options={REPEAT_KINDS}
          getLabel={kind => t(`tasks.editor.repeatKinds.${kind}`)}
          selected={repeatKind}
          onSelect={kind => onChange({ repeatKind: kind })}
        />
      </FieldGroup>
      {repeatKind === 'weekdays' && (
        <FieldGroup label={t('tasks.editor.weekdays')} error={errors.weekdays}>
          <ChoiceChips
            label={t('tasks.editor.weekdays')}
            options={WEEKDAYS}
            getLabel={weekday => formatWeekday(weekday)}
            selected={weekdays}
            onSelect={weekday =>
              onChange({ weekdays: toggleNumber(weekdays, weekday) })
            }
          />
        </FieldGroup>
      )}
      {repeatKind === 'monthly' && (
        <TextField
          label={t('tasks.editor.dayOfMonth')}
          inputMode="numeric"
          selectTextOnFocus
          value={schedule.dayOfMonthText}
          error={errors.dayOfMonth}
          onChangeText={dayOfMonthText => onChange({ dayOfMonthText })}
          unitControl={
            <AppText variant="detail" color="muted">
              {t('tasks.editor.shortMonthHint')}
            </AppText>
          }
        />
      )}
      {supportsWindow && (
        <SwitchRow
          label={t('tasks.editor.hasDailyWindow')}
          value={dailyWindow !== null}
          onChange={isOn =>
            onChange({ dailyWindow: isOn ? DEFAULT_WINDOW : null })
          }
        />
      )}
      {supportsWindow && dailyWindow && (
        <DailyWindowField
          label={t('tasks.editor.dailyWindow')}
          value={dailyWindow}
          error={errors.dailyWindow}
          onChange={value => onChange({ dailyWindow: value })}
        />
      )}
    </>
  );
};
