import { randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient } from '@/src/api/apiClient';
import { requestSignInCode, type Session, verifySignInCode } from '@/src/api/generated/sdk';

import { getRunEnvironment } from '../environment/runEnvironment';
import { readSignInCode } from './mail';
import { runOnce } from './runOnce';

export interface Account extends Session {
  /** The `client` for calling the generated SDK as this account. */
  client: ApiClient;
}

/** The seed data's citizen. Tests share this account, so they only read it. */
export const SEED_EMAIL = 'citizen@example.org';

export function createEmailAddress(): string {
  return `user.${randomUUID().slice(0, 8)}@example.org`;
}

/** Returns a `client` for the generated SDK; without `token`, a guest's. */
export function createServerClient(token?: string): ApiClient {
  return createApiClient({ apiUrl: getRunEnvironment().serverUrl, token });
}

async function createSession(email: string): Promise<Session> {
  const client = createServerClient();
  await requestSignInCode({ client, body: { email } });
  const body = { email, code: await readSignInCode(email), language: 'en' as const };
  return (await verifySignInCode({ client, body })).data;
}

export function createAccount(session: Session): Account {
  return { ...session, client: createServerClient(session.token) };
}

/** Tests that name one address share its session, because a new code replaces the last. */
export async function signInThroughApi(email = createEmailAddress()): Promise<Account> {
  return createAccount(await runOnce(`session ${email}`, () => createSession(email)));
}

export async function signInOnAnotherPhone({ user }: Account): Promise<Account> {
  return createAccount(await createSession(user.email));
}
