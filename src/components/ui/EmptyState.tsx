import type { ReactElement } from 'react';

import type { Tone } from '@/src/constants/theme';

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

export function EmptyState({ icon, title, hint, tone, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </AppText>
      {hint ? (
        <AppText align="center" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
      {action && <Button isCompact style={styles.action} {...action} />}
    </Card>
  );
}
