import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSection } from '@/src/components/ui';
import { hasWrongCheckDigit } from '@/src/rules/taxId';

import type { AppealValues } from '../../storage/localAppeal';
import { FormTextField } from './FormTextField';

function TaxIdField(): ReactElement {
  const { t } = useTranslation('appealForm');
  const taxId = useWatch<AppealValues, 'taxId'>({ name: 'taxId' });
  return (
    <FormTextField
      name="taxId"
      nextName="surname"
      hint={t(hasWrongCheckDigit(taxId) ? 'hints.taxIdCheckDigit' : 'hints.taxId')}
      inputMode="numeric"
      autoComplete="off"
    />
  );
}

export function CompanySection(): ReactElement {
  const { t } = useTranslation('appealForm');
  return (
    <FormSection title={t('sections.company')}>
      <FormTextField
        name="companyName"
        nextName="taxId"
        autoComplete="organization"
        autoCorrect={false}
      />
      <TaxIdField />
    </FormSection>
  );
}
