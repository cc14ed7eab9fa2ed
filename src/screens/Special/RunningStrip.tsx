import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../../components/Button/IconButton';
import { Touchable } from '../../components/Button/Touchable';
import { Icon } from '../../components/Icon/Icon';
import { Column, Row } from '../../components/Layout/Flex';
import { AppText } from '../../components/Text/AppText';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenRun } from '../../hooks/useOpenRun';
import { useRemainingSec } from '../../hooks/useRemainingSec';
import { useTheme } from '../../hooks/useTheme';
import { formatCountdown, formatCycle } from '../../i18n/describeSession';
import { selectCurrentSession } from '../../redux/selectors/sessions';
import { selectIsStripVisible } from '../../redux/slices/sessionsSlice';
import { markSummarySeen } from '../../redux/thunks/sessions';
import type { SpecialSession } from '../../types/special';
import { PHASE_ICONS, PHASE_TONES } from './components/phaseAppearance';
import { styles } from './RunningStrip.styles';

const StripCountdown = ({ session }: { session: SpecialSession }) => (
  <AppText
    variant="title"
    color={PHASE_TONES[session.phase]}
    style={styles.digits}
  >
    {formatCountdown(useRemainingSec(session))}
  </AppText>
);

/** Shows the active run, or its unseen summary, above the tab bar and leads back to it. */
export const RunningStrip = () => {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const openRun = useOpenRun();
  const session = useAppSelector(selectCurrentSession);
  const isVisible = useAppSelector(selectIsStripVisible);

  if (!session || !isVisible) {
    return null;
  }
  const { phase } = session;
  const tone = PHASE_TONES[phase];
  return (
    <Row gap="none" style={styles.area}>
      <Touchable
        accessibilityHint={t('special.plans.openTimer')}
        style={[styles.strip, { backgroundColor: colors.tones[tone].tint }]}
        onPress={openRun}
      >
        <Icon icon={PHASE_ICONS[phase]} color={tone} />
        <Column gap="none" fills>
          <AppText variant="label" color={tone} numberOfLines={1}>
            {session.plan.name}
          </AppText>
          <AppText variant="detail" color={tone}>
            {phase === 'finished'
              ? t('special.summary.finished')
              : `${t(`special.phase.${phase}`)} · ${formatCycle(session)}`}
          </AppText>
        </Column>
        {phase === 'finished' ? (
          <AppText variant="label" color={tone}>
            {t('special.summary.open')}
          </AppText>
        ) : (
          <StripCountdown session={session} />
        )}
        <Icon icon={ChevronRight} color={tone} size="sm" />
      </Touchable>
      {phase === 'finished' && (
        <IconButton
          icon={X}
          label={t('special.summary.dismiss')}
          onPress={() => dispatch(markSummarySeen())}
        />
      )}
    </Row>
  );
};
