import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button, Card, TextField } from '@/src/components/ui';
import { hasWrongCheckDigit, taxIdSchema } from '@/src/rules/taxId';

import { useSubscriptionChange } from '../hooks/useSubscriptionChange';

const resolver = zodResolver(z.object({ taxId: taxIdSchema }));

export function SubscriptionForm({ initialTaxId = '' }: { initialTaxId?: string }): ReactElement {
  const { t } = useTranslation('inspections');
  const { creation } = useSubscriptionChange();
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { taxId: initialTaxId },
  });
  const submitForm = handleSubmit(({ taxId }) => {
    Keyboard.dismiss();
    creation.mutate(taxId, { onSuccess: () => reset({ taxId: '' }) });
  });

  return (
    <Card>
      <Controller
        control={control}
        name="taxId"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('detail.taxId')}
            hint={t(
              hasWrongCheckDigit(field.value)
                ? 'subscriptions.taxIdSuspect'
                : 'subscriptions.taxIdHint',
            )}
            error={fieldState.invalid ? t('subscriptions.taxIdInvalid') : undefined}
            inputMode="numeric"
            autoComplete="off"
            returnKeyType="done"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <Button
        isCompact
        label={t('subscriptions.subscribe')}
        isLoading={creation.isPending}
        onPress={submitForm}
      />
    </Card>
  );
}
