import { useWindowDimensions, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { Icon } from '../../../components/Icon/Icon';
import { Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { getTimedPhase } from '../../../domain/special/phases';
import { getPhaseDurationSec } from '../../../domain/special/session';
import { useAppWidth } from '../../../hooks/useAppWidth';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useRemainingSec } from '../../../hooks/useRemainingSec';
import { useTheme } from '../../../hooks/useTheme';
import { formatCountdown, formatCycle } from '../../../i18n/describeSession';
import type { SpecialSession } from '../../../types/special';
import { PHASE_ICONS, PHASE_TONES } from '../components/phaseAppearance';
import {
  getDialSize,
  getDigitsStyle,
  MAX_LABEL_FONT_SCALE,
  RING_THICKNESS,
  styles,
} from './Dial.styles';

/** The only part of the Run screen that re-renders every second. */
export const Dial = ({ session }: { session: SpecialSession }) => {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const size = getDialSize(useAppWidth(), useWindowDimensions().height);
  const remainingSec = useRemainingSec(session);
  const phase = getTimedPhase(session);
  const tone = PHASE_TONES[session.phase];

  return (
    <View accessible role="timer" style={styles.dial}>
      <Circle
        animated={false}
        progress={remainingSec / getPhaseDurationSec(session.plan, phase)}
        size={size}
        thickness={RING_THICKNESS}
        strokeCap="round"
        borderWidth={0}
        color={colors.tones[tone].edge}
        unfilledColor={colors.divider}
      />
      <View style={styles.labels}>
        <Row gap="xs">
          <Icon icon={PHASE_ICONS[session.phase]} color={tone} />
          <AppText
            variant="section"
            color={tone}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {t(`special.phase.${phase}`)}
          </AppText>
        </Row>
        <AppText
          variant="display"
          allowFontScaling={false}
          style={getDigitsStyle(size)}
        >
          {formatCountdown(remainingSec)}
        </AppText>
        <AppText
          variant="section"
          color="muted"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {formatCycle(session)}
        </AppText>
      </View>
    </View>
  );
};
