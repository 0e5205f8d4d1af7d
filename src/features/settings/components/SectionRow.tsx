import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Card, Icon, type IconName, Row } from '@/src/components/ui';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { useStyles } from '../styles/TabEditor.styles';

interface SectionRowProps {
  icon: IconName;
  title: string;
  /** The controls at the trailing edge. */
  children: ReactNode;
}

export function SectionRow({ icon, title, children }: SectionRowProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.cell}>
      <Card isEdgeToEdge>
        <Row gap="lg" isWrapping={isTextLarge} style={styles.row}>
          <Icon name={icon} color="accent" />
          <AppText variant="bodyStrong" style={!isTextLarge && styles.title}>
            {title}
          </AppText>
          <View style={styles.controls}>{children}</View>
        </Row>
      </Card>
    </View>
  );
}
