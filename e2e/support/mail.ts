import { expect } from '@playwright/test';

import { getRunEnvironment } from '../environment/runEnvironment';

interface MailMessage {
  to: string;
  subject: string;
  text: string;
  /** `content` is in base64. */
  attachments: { fileName: string; content: string }[];
}

/** Returns the messages that the dev server has sent to `address`, newest first. */
export async function listMail(address: string): Promise<MailMessage[]> {
  const query = new URLSearchParams({ to: address });
  const response = await fetch(`${getRunEnvironment().serverUrl}/dev/mail.json?${query}`);
  return (await response.json()).items;
}

async function findSignInCode(address: string): Promise<string> {
  const messages = await listMail(address);
  return messages.map(({ subject }) => /^\d{6}/.exec(subject)?.[0]).find(Boolean) ?? '';
}

/** Waits for a sign-in code in the mail of `address`, and returns the latest. */
export async function readSignInCode(address: string): Promise<string> {
  await expect.poll(() => findSignInCode(address), `${address} gets a code`).not.toBe('');
  return findSignInCode(address);
}
