import { ChoiceChips } from '../../../components/Form/ChoiceChips';
import { DateTimeField } from '../../../components/Form/DateTimeField';
import { SwitchRow } from '../../../components/Form/SwitchRow';
import { TextField } from '../../../components/Form/TextField';
import { suggestEnd } from '../../../domain/tasks/timePresets';
import { useLocalizer } from '../../../hooks/useLocalizer';
import type { ScheduleFieldProps } from './ScheduleFieldProps';

const INTERVAL_UNITS = ['min', 'hour', 'day'] as const;

export const RepeatFields = ({
  schedule,
  errors,
  onChange,
}: ScheduleFieldProps) => {
  const { t } = useLocalizer();
  return (
    <>
      {schedule.repeatKind === 'interval' && (
        <TextField
          label={t('tasks.editor.every')}
          inputMode="numeric"
          selectTextOnFocus
          value={schedule.intervalText}
          error={errors.interval}
          onChangeText={intervalText => onChange({ intervalText })}
          unitControl={
            <ChoiceChips
              label={t('tasks.editor.unit')}
              options={INTERVAL_UNITS}
              getLabel={unit => t(`tasks.editor.units.${unit}`)}
              selected={schedule.intervalUnit}
              onSelect={intervalUnit => onChange({ intervalUnit })}
            />
          }
        />
      )}
      <DateTimeField
        label={t('tasks.editor.start')}
        value={schedule.start}
        error={errors.start}
        onChange={start => onChange({ start })}
      />
      <SwitchRow
        label={t('tasks.editor.hasEnd')}
        value={schedule.end !== null}
        onChange={hasEnd =>
          onChange({ end: hasEnd ? suggestEnd(schedule) : null })
        }
      />
      {schedule.end !== null && (
        <DateTimeField
          label={t('tasks.editor.end')}
          value={schedule.end}
          error={errors.end}
          onChange={end => onChange({ end })}
        />
      )}
    </>
  );
};
