import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import {
  type Appeal,
  type AppealRequest,
  type Attachment,
  createAppeal,
  downloadAttachment,
  listAppeals,
} from '@/src/api/generated/sdk';

import type { Account } from './accounts';
import { getSeedOffice } from './offices';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** An office of the seed data. */
export const RECIPIENT = { code: 'R77', region: 'Москва', name: 'Прокуратура города Москвы' };

export const APPEAL_FIELDS = {
  text: 'Работодатель третий месяц не выплачивает заработную плату. Прошу провести проверку.',
  surname: 'Римская-Корсакова',
  givenName: 'Анна',
  postalAddress: 'Москва, ул. Липовая, д. 5, кв. 12',
};

export function createPdfFile(name: string): TestFile {
  const buffer = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(200_000)]);
  return { name, mimeType: 'application/pdf', buffer };
}

export async function fileAppealThroughApi(
  { client, user }: Account,
  overrides: Partial<AppealRequest> = {},
): Promise<Appeal> {
  const body: AppealRequest = {
    ...APPEAL_FIELDS,
    id: randomUUID(),
    type: 'general',
    recipientOfficeId: (await getSeedOffice(RECIPIENT.code)).id,
    topic: 'other',
    email: user.email,
    consent: true,
    ...overrides,
  };
  return (await createAppeal({ client, body })).data;
}

export async function listFiledAppeals({ client }: Account): Promise<Appeal[]> {
  return (await listAppeals({ client })).data.items;
}

function describeFile(name: string, bytes: Buffer): string {
  return `${name}, SHA-256 ${createHash('sha256').update(bytes).digest('hex')}`;
}

async function describeStoredFile(
  { client }: Account,
  { id, appealId, fileName }: Attachment,
): Promise<string> {
  const path = { id: appealId, attachmentId: id };
  const { data } = await downloadAttachment({ client, path, responseType: 'arraybuffer' });
  return describeFile(fileName, Buffer.from(await new Response(data).arrayBuffer()));
}

/** Checks that the server holds exactly one appeal of `account`, with `files` byte for byte. */
export async function expectSingleAppeal(account: Account, files: TestFile[]): Promise<Appeal> {
  const appeals = await listFiledAppeals(account);
  expect(appeals).toMatchObject([APPEAL_FIELDS]);
  const appeal = appeals[0]!;
  const storedFiles = appeal.attachments.map((attachment) =>
    describeStoredFile(account, attachment),
  );
  expect(await Promise.all(storedFiles)).toEqual(
    files.map(({ name, buffer }) => describeFile(name, buffer)),
  );
  return appeal;
}
