import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button/Button';
import { Page } from '../../components/Page/Page';
import { RESULT_STYLES } from '../../components/Review/reviewTones';
import { Callout } from '../../components/Status/Callout';
import { SESSION_OUTCOMES } from '../../domain/review/sessionProgress';
import { useLocalizer } from '../../hooks/useLocalizer';
import { AnswerButtons } from './components/AnswerButtons';
import { SessionCard } from './session/SessionCard';
import { SessionProgressBar } from './session/SessionProgressBar';
import { SessionSummary } from './session/SessionSummary';
import { useReviewSession } from './session/useReviewSession';

export const ReviewSessionScreen = () => {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const session = useReviewSession();
  const { currentReview, doneCount, totalCount, undoableAnswer } = session;
  const pageProps = {
    title: t('review.session.title'),
    onBack: navigation.goBack,
  };

  // Unlike a toast, this notice lasts until the next answer and covers nothing.
  const notice = undoableAnswer && (
    <Callout
      {...RESULT_STYLES[undoableAnswer.result]}
      message={t(`review.notices.${undoableAnswer.result}`)}
      action={{
        label: t('common.undo'),
        onPress: () => session.undoAnswer(undoableAnswer),
      }}
    />
  );

  if (!currentReview) {
    const figures = SESSION_OUTCOMES.map(outcome => ({
      label: t(`review.results.${outcome}`),
      value: session.outcomeCounts[outcome],
    }));
    return (
      <Page
        {...pageProps}
        figures={doneCount > 0 ? figures : undefined}
        footer={
          <>
            {notice}
            <Button
              label={t('common.done')}
              ignoresDoubleTap
              onPress={navigation.goBack}
            />
          </>
        }
      >
        <SessionSummary doneCount={doneCount} />
      </Page>
    );
  }
  // The key hides the note again and resets the scroll position for each item.
  return (
    <Page
      key={currentReview.item.id}
      {...pageProps}
      subtitle={t('review.session.position', {
        position: doneCount + 1,
        total: totalCount,
      })}
      heroContent={
        <SessionProgressBar doneCount={doneCount} totalCount={totalCount} />
      }
      overlap={<SessionCard review={currentReview} />}
      footer={
        <>
          {notice}
          <AnswerButtons review={currentReview} onAnswer={session.saveAnswer} />
        </>
      }
    >
      <Button
        label={t('review.session.skip')}
        variant="plain"
        isCompact
        ignoresDoubleTap
        onPress={() => session.skipReview(currentReview)}
      />
    </Page>
  );
};
