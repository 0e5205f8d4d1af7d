import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/src/storage/keyValueStore';

const PENDING_SIGN_IN_KEY = 'pendingSignIn';

const pendingSignInSchema = z.object({
  email: z.string(),
  resendAtMs: z.number(),
  expiresAtMs: z.number(),
  destination: z
    .object({
      name: z.string(),
      params: z.custom<object>().optional(),
      accountId: z.string().optional(),
    })
    .optional(),
});

/** A code that was sent and not yet entered. Android may close the app while the mail is read. */
type PendingSignIn = z.infer<typeof pendingSignInSchema>;

/** Resolves to null if there is none, or its code has expired. */
export async function readPendingSignIn(): Promise<PendingSignIn | null> {
  const pendingSignIn = await readStoredValue(PENDING_SIGN_IN_KEY, pendingSignInSchema);
  return pendingSignIn && pendingSignIn.expiresAtMs > Date.now() ? pendingSignIn : null;
}

export function writePendingSignIn(pendingSignIn: PendingSignIn): Promise<void> {
  return writeStoredValue(PENDING_SIGN_IN_KEY, pendingSignIn);
}

export function deletePendingSignIn(): Promise<void> {
  return AsyncStorage.removeItem(PENDING_SIGN_IN_KEY);
}
