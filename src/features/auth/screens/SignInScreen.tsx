import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner, Button, Logo, TextField } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { emailSchema } from '@/src/rules/email';
import type { ScreenProps } from '@/src/types/routes';

import { SignInLayout } from '../components/SignInLayout';
import { useRequestCode } from '../hooks/useRequestCode';

const LOGO_SIZE = 60;
const resolver = zodResolver(z.object({ email: emailSchema }));

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const codeRequest = useRequestCode(route.params?.destination);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });
  const submitForm = handleSubmit(({ email }) => codeRequest.mutate(email));

  return (
    <SignInLayout
      illustration={<Logo size={LOGO_SIZE} />}
      title={t('email.heading')}
      description={t('email.description')}
    >
      {route.params?.isSessionExpired && (
        <Banner tone="warning" message={t('sessionEnd.expired')} />
      )}
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('email.label')}
            placeholder="name@example.org"
            value={field.value}
            error={fieldState.invalid ? t('email.invalid') : undefined}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={() => submitForm()}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
          />
        )}
      />
      {codeRequest.isError && <Banner tone="danger" message={getErrorMessage(codeRequest.error)} />}
      <Button label={t('email.submit')} isLoading={codeRequest.isPending} onPress={submitForm} />
      <Button
        variant="text"
        label={t('email.privacyNotice')}
        onPress={() => navigation.navigate('About')}
      />
    </SignInLayout>
  );
}
