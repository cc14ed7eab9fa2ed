import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/Button/Touchable';
import { Icon } from '../../../components/Icon/Icon';
import { AppText } from '../../../components/Text/AppText';
import type { PendingReview } from '../../../domain/review/reviewStatus';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useStyles } from '../../../hooks/useStyles';
import { EssayLink } from '../components/EssayLink';
import { StatusPills } from '../components/StatusPills';
import { createStyles } from './SessionCard.styles';

const HiddenNote = ({ note }: { note: string }) => {
  const styles = useStyles(createStyles);
  const { t } = useLocalizer();
  const [isRevealed, setIsRevealed] = useState(false);
  return isRevealed ? (
    <View style={styles.noteArea}>
      <AppText variant="input" selectable>
        {note}
      </AppText>
    </View>
  ) : (
    <Touchable
      style={[styles.noteArea, styles.cover]}
      onPress={() => setIsRevealed(true)}
    >
      <Icon icon={Eye} color="primary" size="lg" />
      <AppText variant="row" color="primary">
        {t('review.session.showNote')}
      </AppText>
      <AppText variant="detail" color="muted" isCentered>
        {t('review.session.recallFirst')}
      </AppText>
    </Touchable>
  );
};

export const SessionCard = ({ review }: { review: PendingReview }) => {
  const styles = useStyles(createStyles);
  const { t } = useLocalizer();
  const { title, note, articleId } = review.item;
  return (
    <View style={styles.card}>
      <AppText role="heading" variant="figure">
        {title}
      </AppText>
      {note === '' ? (
        <AppText color="muted">{t('review.session.noNote')}</AppText>
      ) : (
        <HiddenNote note={note} />
      )}
      <EssayLink articleId={articleId} />
      <StatusPills status={review} />
    </View>
  );
};
