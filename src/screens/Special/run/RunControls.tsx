import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { ConfirmDialog } from '../../../components/Dialog/ConfirmDialog';
import { Column, Row } from '../../../components/Layout/Flex';
import { getPhaseIndex } from '../../../domain/special/phases';
import {
  pauseSession,
  resumeSession,
  stopSession,
} from '../../../domain/special/session';
import { useChangeRunner } from '../../../hooks/useChangeRunner';
import { useLocalizer } from '../../../hooks/useLocalizer';
import {
  skipSessionPhase,
  updateSession,
} from '../../../redux/thunks/sessions';
import type { SpecialSession } from '../../../types/special';

export const RunControls = ({ session }: { session: SpecialSession }) => {
  const { t } = useLocalizer();
  const { runChange } = useChangeRunner();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const isPaused = session.phase === 'paused';

  const handleStop = () => {
    setIsConfirmingStop(false);
    runChange(updateSession(stopSession));
  };

  return (
    <Column>
      <Button
        label={t(isPaused ? 'special.run.resume' : 'special.run.pause')}
        icon={isPaused ? Play : Pause}
        ignoresDoubleTap
        onPress={() =>
          runChange(updateSession(isPaused ? resumeSession : pauseSession))
        }
      />
      <Row gap="md" wraps>
        <Button
          label={t('special.run.skip')}
          icon={SkipForward}
          variant="tinted"
          grows
          ignoresDoubleTap
          onPress={() => runChange(skipSessionPhase(getPhaseIndex(session)))}
        />
        <Button
          label={t('special.run.stop')}
          icon={Square}
          variant="dangerOutlined"
          grows
          onPress={() => setIsConfirmingStop(true)}
        />
      </Row>
      {isConfirmingStop && (
        <ConfirmDialog
          title={t('special.run.stopTitle')}
          message={t('special.run.stopMessage')}
          confirmLabel={t('special.run.stop')}
          cancelLabel={t('special.run.stopCancel')}
          onConfirm={handleStop}
          onCancel={() => setIsConfirmingStop(false)}
        />
      )}
    </Column>
  );
};
