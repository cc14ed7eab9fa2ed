import { Column, Row } from '../../../components/Layout/Flex';
import { Page } from '../../../components/Page/Page';
import { AppText } from '../../../components/Text/AppText';
import {
  getFinishAt,
  getPhaseIndex,
  listLaterPhases,
} from '../../../domain/special/phases';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { formatFinishTime } from '../../../i18n/describeSession';
import type { SpecialSession } from '../../../types/special';
import { PhaseBar } from '../components/PhaseBar';
import { Dial } from './Dial';
import { RunControls } from './RunControls';
import { styles } from './TimerPage.styles';

type Props = { session: SpecialSession; onBack?: () => void };

export const TimerPage = ({ session, onBack }: Props) => {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [next] = listLaterPhases(session);

  return (
    <Page
      title={session.plan.name}
      onBack={onBack}
      overlap={
        <Column style={styles.dialCard}>
          <Dial session={session} />
          <PhaseBar
            timing={session.plan}
            currentIndex={getPhaseIndex(session)}
          />
          <Row wraps style={styles.captions}>
            <AppText variant="label" color="muted">
              {next
                ? t('special.run.next', {
                    phase: t(`special.phase.${next.phase}`),
                    duration: t('common.duration.minutes', {
                      value: next.minutes,
                    }),
                  })
                : t('special.run.lastPhase')}
            </AppText>
            {session.phase === 'paused' ? (
              <AppText variant="label" color="warning">
                {t('special.phase.paused')}
              </AppText>
            ) : (
              <AppText variant="label" color="muted">
                {t('special.endsAt', {
                  time: formatFinishTime(getFinishAt(session), localizer),
                })}
              </AppText>
            )}
          </Row>
        </Column>
      }
    >
      <RunControls session={session} />
    </Page>
  );
};
