import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppealStatus } from '@/src/api/generated/sdk';
import { AppText, Column, Row } from '@/src/components/ui';
import { usePalette } from '@/src/context/PaletteContext';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { getAppealState, getProgressStepIndex } from '../rules/appealStatus';
import { useStyles } from '../styles/AppealProgress.styles';
import { STATUS_TONES } from './statusAppearances';

const STEPS = ['filed', 'review', 'outcome'] as const;

export function AppealProgress({ status }: { status: AppealStatus }): ReactElement {
  const { t } = useTranslation('appeals');
  const styles = useStyles();
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  const stepIndex = getProgressStepIndex(status);
  const labelledSteps = STEPS.filter((_, index) => !isTextLarge || index === stepIndex);
  const tone = getAppealState(status) === 'open' ? 'accent' : STATUS_TONES[status];
  const reachedStyle = { backgroundColor: palette[tone], borderColor: palette[tone] };

  return (
    <Column
      accessible
      role="img"
      aria-label={t('progress.label', { step: stepIndex + 1, stepCount: STEPS.length })}
      gap="sm"
      style={styles.panel}
    >
      <Row gap="xs">
        {STEPS.map((step, index) => (
          <Fragment key={step}>
            {index > 0 && <View style={[styles.line, index <= stepIndex && reachedStyle]} />}
            <View style={[styles.dot, index <= stepIndex && reachedStyle]} />
          </Fragment>
        ))}
      </Row>
      <Row gap="xs" isWrapping isSpread>
        {labelledSteps.map((step) => (
          <AppText
            key={step}
            variant="chip"
            color={step === STEPS[stepIndex] ? 'heading' : 'secondary'}
            style={[styles[step], isTextLarge && styles.fullWidth]}
          >
            {t(`progress.${step}`)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}
