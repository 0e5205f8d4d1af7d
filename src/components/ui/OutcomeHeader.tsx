import type { ReactElement } from 'react';

import type { Tone } from '@/src/constants/theme';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { useStyles } from './styles/OutcomeHeader.styles';

interface OutcomeHeaderProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** The top of a confirmation screen. A screen reader announces `title`. */
export function OutcomeHeader({ icon, tone, title, message }: OutcomeHeaderProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <Column gap="lg" style={styles.header}>
      <IconCircle size="large" icon={icon} tone={tone} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText align="center">{message}</AppText>
    </Column>
  );
}
