import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProblemError } from '@/src/api';
import { useToast } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import type { SignInDestination } from '@/src/types/routes/auth';

import { CODE_LENGTH } from '../rules/signInCode';
import { useRequestCode } from './useRequestCode';
import { useVerifyCode } from './useVerifyCode';

const CODE_REFUSED_STATUS = 422;

interface CodeEntry {
  code: string;
  errorMessage: string | undefined;
  isVerifying: boolean;
  isResending: boolean;
  /** Also submits the code once it is complete. */
  changeCode: (code: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

export function useCodeEntry(email: string, destination: SignInDestination | undefined): CodeEntry {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const verification = useVerifyCode(email, destination);
  const codeRequest = useRequestCode(destination);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: Error): void {
    setErrorMessage(getErrorMessage(error));
    // After a network failure the code stays, so that it can be submitted again.
    if (error instanceof ProblemError && error.status === CODE_REFUSED_STATUS) {
      setCode('');
    }
  }

  function verifyCode(completeCode: string): void {
    setErrorMessage(undefined);
    verification.mutate(completeCode, { onError: showError });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  function resendCode(): void {
    setCode('');
    setErrorMessage(undefined);
    codeRequest.mutate(email, { onSuccess: () => showToast(t('code.resent')), onError: showError });
  }

  return {
    code,
    errorMessage,
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    changeCode,
    submitCode: () =>
      code.length === CODE_LENGTH ? verifyCode(code) : setErrorMessage(t('code.incomplete')),
    resendCode,
  };
}
