import { type ReactElement, useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSection } from '@/src/components/ui';

import { useAppointments } from '../../hooks/useAppointments';
import type { BookingValues } from '../../rules/bookingSchema';
import { BookingTextField } from './BookingTextField';

export function VisitorSection(): ReactElement {
  const { t } = useTranslation('appointments');
  const { getValues, setValue, setFocus } = useFormContext<BookingValues>();
  const lastVisitorName = useAppointments().data?.[0]?.visitorName;

  useEffect(() => {
    if (lastVisitorName && getValues('visitorName') === '') {
      setValue('visitorName', lastVisitorName, { shouldValidate: true });
    }
  }, [getValues, lastVisitorName, setValue]);

  return (
    <FormSection title={t('form.visitorSection')}>
      <BookingTextField
        name="visitorName"
        hint={t('form.visitorNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('reason')}
      />
      <BookingTextField name="reason" multiline placeholder={t('form.reasonPlaceholder')} />
    </FormSection>
  );
}
