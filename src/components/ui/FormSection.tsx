import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Stack';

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
