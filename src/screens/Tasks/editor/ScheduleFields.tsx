import { Chip } from '../../../components/Form/Chip';
import { ChoiceChips } from '../../../components/Form/ChoiceChips';
import { DateTimeField } from '../../../components/Form/DateTimeField';
import { Row } from '../../../components/Layout/Flex';
import { listTimePresets } from '../../../domain/tasks/timePresets';
import { getNextFullHour } from '../../../domain/time/wallTime';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectTime } from '../../../redux/slices/clockSlice';
import { RepeatFields } from './RepeatFields';
import type { ScheduleFieldProps } from './ScheduleFieldProps';

const MODES = ['once', 'repeat'] as const;

export const ScheduleFields = (props: ScheduleFieldProps) => {
  const { schedule, errors, onChange } = props;
  const { t } = useLocalizer();
  const time = useAppSelector(selectTime);

  const selectMode = (mode: (typeof MODES)[number]) =>
    onChange(
      mode === 'repeat'
        ? { isRepeating: true, start: schedule.start ?? getNextFullHour(time) }
        : { isRepeating: false },
    );

  return (
    <>
      <ChoiceChips
        label={t('tasks.editor.mode')}
        options={MODES}
        getLabel={mode => t(`tasks.editor.${mode}`)}
        selected={schedule.isRepeating ? 'repeat' : 'once'}
        onSelect={selectMode}
      />
      {schedule.isRepeating ? (
        <RepeatFields {...props} />
      ) : (
        <DateTimeField
          label={t('tasks.editor.reminder')}
          value={schedule.start}
          error={errors.start}
          onChange={start => onChange({ start })}
        >
          <Row wraps>
            {listTimePresets(time).map(({ name, wallTime }) => (
              <Chip
                key={name}
                grows
                label={t(`tasks.editor.presets.${name}`)}
                isSelected={schedule.start === wallTime}
                onPress={() => onChange({ start: wallTime })}
              />
            ))}
          </Row>
        </DateTimeField>
      )}
    </>
  );
};
