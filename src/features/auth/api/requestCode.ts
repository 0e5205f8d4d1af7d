import { type ApiClient, ProblemError } from '@/src/api';
import {
  requestSignInCode,
  type SignInChallenge,
  type SignInCodeRequest,
} from '@/src/api/generated/sdk';

const CODE_LIFETIME_SEC = 600;

/** A code that was sent less than a minute ago still works, so that refusal counts as a success. */
export async function requestCode(
  apiClient: ApiClient,
  body: SignInCodeRequest,
): Promise<SignInChallenge> {
  try {
    return (await requestSignInCode({ client: apiClient, body })).data;
  } catch (error) {
    if (error instanceof ProblemError && error.code === 'code_already_sent') {
      return { resendAfterSec: error.retryAfterSec ?? 0, expiresInSec: CODE_LIFETIME_SEC };
    }
    throw error;
  }
}
