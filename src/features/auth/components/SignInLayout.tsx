import type { ReactElement, ReactNode } from 'react';

import { FormScreen } from '@/src/components/layout';
import { AppText, Column } from '@/src/components/ui';

import { useStyles } from '../styles/SignInLayout.styles';

interface SignInLayoutProps {
  illustration: ReactNode;
  title: string;
  description: ReactNode;
  children: ReactNode;
}

export function SignInLayout({
  illustration,
  title,
  description,
  children,
}: SignInLayoutProps): ReactElement {
  const styles = useStyles();

  return (
    <FormScreen contentContainerStyle={styles.content}>
      <Column gap="xl" style={styles.introduction}>
        {illustration}
        <AppText role="heading" variant="title" align="center" style={styles.text}>
          {title}
        </AppText>
        <AppText align="center" style={styles.text}>
          {description}
        </AppText>
      </Column>
      {children}
    </FormScreen>
  );
}
