import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Card, Icon, type IconName, Row } from '@/src/components/ui';

import { useStyles } from '../styles/TabEditor.styles';

interface SectionRowProps {
  icon: IconName;
  title: string;
  /** The controls at the trailing edge. */
  children: ReactNode;
}

export function SectionRow({ icon, title, children }: SectionRowProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.cell}>
      <Card isEdgeToEdge>
        <Row gap="lg" style={styles.row}>
          <Icon name={icon} color="accent" />
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <View style={styles.controls}>{children}</View>
        </Row>
      </Card>
    </View>
  );
}
