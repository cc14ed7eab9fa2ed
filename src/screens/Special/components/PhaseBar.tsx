import { View } from 'react-native';
import { listPhases, type PlanTiming } from '../../../domain/special/phases';
import { useTheme } from '../../../hooks/useTheme';
import { PHASE_TONES } from './phaseAppearance';
import { styles } from './PhaseBar.styles';

type Props = {
  timing: PlanTiming;
  /** Phases after this index are faded. */
  currentIndex?: number;
};

/** A plan's work and rest phases, drawn to scale. */
export const PhaseBar = ({ timing, currentIndex = Infinity }: Props) => {
  const { tones } = useTheme().colors;
  return (
    <View aria-hidden style={styles.bar}>
      {listPhases(timing).map(({ phase, minutes }, index) => {
        const { edge, tint } = tones[PHASE_TONES[phase]];
        const backgroundColor = index <= currentIndex ? edge : tint;
        return (
          <View
            key={index}
            style={[styles.segment, { flexGrow: minutes, backgroundColor }]}
          />
        );
      })}
    </View>
  );
};
