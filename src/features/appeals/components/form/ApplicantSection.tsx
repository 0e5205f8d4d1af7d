import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection } from '@/src/components/ui';
import { useSession } from '@/src/hooks/useSession';

import { useApplicantAutofill } from '../../hooks/useApplicantAutofill';
import { FormTextField } from './FormTextField';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

export function ApplicantSection(): ReactElement {
  const { t } = useTranslation('appealForm');
  const { user } = useSession();
  useApplicantAutofill();

  return (
    <FormSection title={t('sections.applicant')}>
      <FormTextField
        name="surname"
        nextName="givenName"
        autoComplete="family-name"
        {...NAME_INPUT_PROPS}
      />
      <FormTextField
        name="givenName"
        nextName="patronymic"
        autoComplete="given-name"
        {...NAME_INPUT_PROPS}
      />
      <FormTextField
        name="patronymic"
        nextName="email"
        isOptional
        autoComplete="additional-name"
        {...NAME_INPUT_PROPS}
      />
      <FormTextField
        name="email"
        nextName="phone"
        hint={t('hints.email', { email: user?.email })}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        name="phone"
        nextName="postalAddress"
        isOptional
        placeholder="+7 900 000-00-00"
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        name="postalAddress"
        hint={t('hints.postalAddress')}
        autoComplete="street-address"
        multiline
        minLineCount={2}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </FormSection>
  );
}
