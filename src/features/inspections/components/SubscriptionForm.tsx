import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Card, TextField } from '@/src/components/ui';
import { hasWrongCheckDigit } from '@/src/rules/taxId';

import { useSubscriptionChange } from '../hooks/useSubscriptionChange';
import { parseTaxId } from '../rules/parseTaxId';

export function SubscriptionForm({ initialTaxId = '' }: { initialTaxId?: string }): ReactElement {
  const { t } = useTranslation('inspections');
  const { creation } = useSubscriptionChange();
  const [text, setText] = useState(initialTaxId);
  const [refusedText, setRefusedText] = useState<string>();

  function submitTaxId(): void {
    const taxId = parseTaxId(text);
    if (!taxId) {
      setRefusedText(text);
      return;
    }
    Keyboard.dismiss();
    setRefusedText(undefined);
    creation.mutate(taxId, { onSuccess: () => setText('') });
  }

  return (
    <Card>
      <TextField
        label={t('detail.taxId')}
        hint={t(
          hasWrongCheckDigit(text) ? 'subscriptions.taxIdSuspect' : 'subscriptions.taxIdHint',
        )}
        error={text === refusedText ? t('subscriptions.taxIdInvalid') : undefined}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitTaxId}
      />
      <Button
        isCompact
        label={t('subscriptions.subscribe')}
        isLoading={creation.isPending}
        onPress={submitTaxId}
      />
    </Card>
  );
}
