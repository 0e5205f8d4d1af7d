import type { ReactElement } from 'react';

import type { Tone } from '@/src/constants/theme';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { useStyles } from './styles/EmptyState.styles';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What the person can do next. */
  hint?: string;
  tone?: Tone;
  action?: Action;
}

/** Stands in for an empty list or failed content. A screen reader announces `title`. */
export function EmptyState({ icon, title, hint, tone, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  useAnnouncement(title);
  return (
    <Card style={[styles.card, isTextLarge && styles.narrowPadding]}>
      <IconCircle icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </AppText>
      {hint ? (
        <AppText align="center" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
      {action && (
        <Button
          isCompact
          style={[styles.action, isTextLarge && styles.narrowPadding]}
          {...action}
        />
      )}
    </Card>
  );
}
