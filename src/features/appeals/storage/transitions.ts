import { randomUUID } from 'expo-crypto';

import { copyAttachments } from '@/src/features/attachments';
import { createEmitter } from '@/src/utils/emitter';

import { FORMAT_VERSION, getAppealDirectory } from './localAppeal';
import type {
  Draft,
  DraftContent,
  LocalAppeal,
  Refusal,
  RefusedAppeal,
  SendingAppeal,
} from './localAppeal';
import { removeLocalAppeal, updateLocalAppeal } from './localAppealStore';
import type { AccountStorage } from './localAppealStore';

/** Emits when an entry is ready to be sent. */
export const appealQueued = createEmitter();

function createDraft({ id, type, values }: DraftContent): Draft {
  return {
    formatVersion: FORMAT_VERSION,
    id,
    type,
    status: 'draft',
    values,
    updatedAtMs: Date.now(),
  };
}

/** Does nothing once the draft is submitted: an outbox entry's content never changes. */
export function saveDraft(accountId: string, content: DraftContent): Promise<void> {
  return updateLocalAppeal(accountId, content.id, (storedAppeal) =>
    storedAppeal && storedAppeal.status !== 'draft' ? null : createDraft(content),
  );
}

/** Turns a draft into an outbox entry in one write. `content.values` must be normalized. */
export async function submitDraft(accountId: string, content: DraftContent): Promise<void> {
  const entry: SendingAppeal = {
    ...createDraft(content),
    status: 'sending',
    uploadedAttachmentIds: [],
    failureCount: 0,
    nextAttemptAtMs: 0,
  };
  await updateLocalAppeal(accountId, content.id, (storedAppeal) =>
    storedAppeal && storedAppeal.status !== 'draft' ? null : entry,
  );
  appealQueued.emit();
}

function updateSendingAppeal(
  accountId: string,
  appealId: string,
  getReplacement: (entry: SendingAppeal) => LocalAppeal,
): Promise<void> {
  return updateLocalAppeal(accountId, appealId, (storedAppeal) =>
    storedAppeal?.status === 'sending' ? getReplacement(storedAppeal) : null,
  );
}

export function recordUploads(
  accountId: string,
  appealId: string,
  uploadedAttachmentIds: string[],
): Promise<void> {
  return updateSendingAppeal(accountId, appealId, (entry) => ({ ...entry, uploadedAttachmentIds }));
}

export function recordFailure(
  accountId: string,
  appealId: string,
  retry: Pick<SendingAppeal, 'failureCount' | 'nextAttemptAtMs'>,
): Promise<void> {
  return updateSendingAppeal(accountId, appealId, (entry) => ({ ...entry, ...retry }));
}

export function recordRefusal(
  accountId: string,
  appealId: string,
  refusal: Refusal,
): Promise<void> {
  return updateSendingAppeal(accountId, appealId, (entry) => {
    // Files go first and in order, so a file that is not uploaded yet is the one refused.
    const refusedFile = entry.values.attachments.find(
      ({ id }) => !entry.uploadedAttachmentIds.includes(id),
    );
    return {
      ...entry,
      status: 'refused',
      refusal: { ...refusal, fileName: refusedFile?.fileName },
    };
  });
}

/** Makes a refused or waiting entry due at once, under the same id. */
export async function resendAppeal(accountId: string, appealId: string): Promise<void> {
  await updateLocalAppeal(accountId, appealId, (storedAppeal) =>
    storedAppeal && storedAppeal.status !== 'draft'
      ? { ...storedAppeal, status: 'sending', failureCount: 0, nextAttemptAtMs: 0 }
      : null,
  );
  appealQueued.emit();
}

/**
 * Replaces a refused entry with a draft, and returns the draft's id. Every id is new, because the
 * server ties an id to the content that it first came with.
 */
export async function convertToDraft(
  storage: AccountStorage,
  { id: refusedId, type, values }: RefusedAppeal,
): Promise<string> {
  const id = randomUUID();
  const attachments = await copyAttachments(values.attachments, {
    fileStorage: storage.fileStorage,
    directoryPath: getAppealDirectory(storage.accountId, id),
  });
  await saveDraft(storage.accountId, { id, type, values: { ...values, attachments } });
  await removeLocalAppeal(storage, refusedId);
  return id;
}
