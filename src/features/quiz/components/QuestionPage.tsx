import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QuizAnswer, QuizQuestion } from '@/src/api/generated/sdk';
import { ScrollScreen } from '@/src/components/layout';
import { AppText, Column, ProgressBar, Row } from '@/src/components/ui';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { useTimedQuestion } from '../hooks/useTimedQuestion';
import { useStyles } from '../styles/QuestionPage.styles';
import { OptionButton } from './OptionButton';
import { QuestionTimer } from './QuestionTimer';

interface QuestionPageProps {
  question: QuizQuestion;
  /** From 1. */
  questionNumber: number;
  questionCount: number;
  onAnswer: (answer: QuizAnswer) => void;
}

/** The question's time starts on mount, so each question needs its own `key`. */
export function QuestionPage({
  question,
  questionNumber,
  questionCount,
  onAnswer,
}: QuestionPageProps): ReactElement {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { remainingSec, selectedIndex, selectOption } = useTimedQuestion(
    question.id,
    isFocused,
    onAnswer,
  );
  const progressText = t('play.progress', { questionNumber, questionCount });
  useAnnouncement(`${progressText}. ${question.text}`);

  return (
    <>
      <Row gap="page" style={styles.header}>
        <Column isFlexible>
          <AppText variant="bodyStrong">
            {selectedIndex === null ? t('review.timedOut') : progressText}
          </AppText>
          <ProgressBar label={progressText} fraction={questionNumber / questionCount} />
        </Column>
        <QuestionTimer remainingSec={remainingSec} />
      </Row>
      <ScrollScreen>
        <View style={styles.question}>
          <AppText role="heading" variant="title">
            {question.text}
          </AppText>
        </View>
        {question.options.map((text, index) => (
          <OptionButton
            key={index}
            index={index}
            text={text}
            isSelected={index === selectedIndex}
            isDisabled={selectedIndex !== undefined}
            onSelect={selectOption}
          />
        ))}
      </ScrollScreen>
    </>
  );
}
