import type { ReactElement, ReactNode } from 'react';

import { AppText, Card, Column } from '@/src/components/ui';

interface FormSectionProps {
  title: string;
  children: ReactNode;
}

export function FormSection({ title, children }: FormSectionProps): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      <Column gap="page">{children}</Column>
    </Card>
  );
}
