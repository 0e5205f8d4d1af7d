import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Column, Row } from './Stack';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  error?: string;
  /** Shown opposite the label, where the keyboard never covers it. */
  counter?: string;
}

interface FieldFrameProps extends FieldProps {
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  error,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row gap="xxs" isSpread isWrapping>
        <AppText variant="label">
          {label}
          {isOptional && <AppText variant="caption">{` · ${t('optional')}`}</AppText>}
        </AppText>
        {counter ? <AppText variant="caption">{counter}</AppText> : null}
      </Row>
      {children}
      <ErrorText message={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}
