import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';

import { AppText } from '@/src/components/ui';
import { usePalette } from '@/src/context/PaletteContext';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { QUESTION_DURATION_SEC } from '../rules/answer';
import { useStyles } from '../styles/QuestionTimer.styles';

const RADIUS = 32;
const STROKE_WIDTH = 6;
const WARNING_THRESHOLD_SEC = 10;
const MAX_FONT_SCALE = 1.4;

export function QuestionTimer({ remainingSec }: { remainingSec: number }): ReactElement {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const palette = usePalette();
  const isExpiring = remainingSec <= WARNING_THRESHOLD_SEC;
  const color = isExpiring ? 'warning' : 'accent';
  useAnnouncement(isExpiring ? t('play.timeWarning') : undefined);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('play.remainingTime', { count: remainingSec })}
      style={styles.timer}
    >
      <CircularProgressBase
        value={remainingSec}
        initialValue={QUESTION_DURATION_SEC}
        maxValue={QUESTION_DURATION_SEC}
        radius={RADIUS}
        activeStrokeWidth={STROKE_WIDTH}
        inActiveStrokeWidth={STROKE_WIDTH}
        activeStrokeColor={palette[color]}
        inActiveStrokeColor={palette.cardBorder}
      />
      {/* Not a child: the library centres those with `absoluteFillObject`, which no longer exists. */}
      <AppText
        variant="title"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.seconds}
      >
        {remainingSec}
      </AppText>
    </View>
  );
}
