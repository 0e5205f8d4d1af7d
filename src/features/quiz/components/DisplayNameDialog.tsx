import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Dialog, TextField } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';

import { useDisplayNameChange } from '../hooks/useDisplayNameChange';
import { DISPLAY_NAME_LIMITS, displayNameSchema } from '../rules/displayName';

const resolver = zodResolver(z.object({ displayName: displayNameSchema }));

interface DisplayNameDialogProps {
  initialName: string;
  onClose: () => void;
}

export function DisplayNameDialog({ initialName, onClose }: DisplayNameDialogProps): ReactElement {
  const { t } = useTranslation(['quiz', 'common']);
  const getErrorMessage = useErrorMessage();
  const nameChange = useDisplayNameChange();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { displayName: initialName },
  });
  const submitForm = handleSubmit(({ displayName }) =>
    nameChange.mutate(displayName, { onSuccess: onClose }),
  );
  const requestError = nameChange.error ? getErrorMessage(nameChange.error) : undefined;

  return (
    <Dialog
      isVisible
      title={t('displayName.title')}
      action={{ label: t('common:save'), isLoading: nameChange.isPending, onPress: submitForm }}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="displayName"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('displayName.label')}
            hint={t('displayName.hint')}
            error={
              fieldState.invalid
                ? t('displayName.invalidLength', DISPLAY_NAME_LIMITS)
                : requestError
            }
            autoFocus
            selectTextOnFocus
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
    </Dialog>
  );
}
