import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, ErrorText, IconCircle } from '@/src/components/ui';
import type { ScreenProps } from '@/src/types/routes';

import { CodeInput } from '../components/CodeInput';
import { ResendButton } from '../components/ResendButton';
import { SignInLayout } from '../components/SignInLayout';
import { useCodeEntry } from '../hooks/useCodeEntry';
import { deletePendingSignIn } from '../storage/pendingSignIn';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email, resendAtMs, destination } = route.params;
  const { t } = useTranslation('auth');
  const entry = useCodeEntry(email, destination);

  useEffect(() => navigation.addListener('beforeRemove', deletePendingSignIn), [navigation]);

  return (
    <SignInLayout
      illustration={<IconCircle icon="mark-email-unread" size="large" />}
      title={t('code.heading')}
      description={
        <>
          {t('code.description')}
          {'\n'}
          <AppText variant="bodyStrong">{email}</AppText>
        </>
      }
    >
      <Column>
        <CodeInput
          label={t('code.label')}
          code={entry.code}
          isInvalid={entry.errorMessage !== undefined}
          onChange={entry.changeCode}
        />
        <ErrorText message={entry.errorMessage} />
      </Column>
      <Column gap="xs">
        <Button label={t('code.submit')} isLoading={entry.isVerifying} onPress={entry.submitCode} />
        <ResendButton
          resendAtMs={resendAtMs}
          isLoading={entry.isResending}
          onPress={entry.resendCode}
        />
      </Column>
      <AppText variant="caption" align="center">
        {t('code.hint')}
      </AppText>
    </SignInLayout>
  );
}
