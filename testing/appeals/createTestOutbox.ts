import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/src/api';
import { getAppealDirectory } from '@/src/features/appeals/storage/localAppeal';
import { listLocalAppeals } from '@/src/features/appeals/storage/localAppealStore';
import { submitDraft } from '@/src/features/appeals/storage/transitions';
import type { FilePath, FileStorage } from '@/src/services';

import { TEST_API_URL } from '../testSession';
import { createTestValues } from './testAppeals';

/** Returns one account's outbox. `options` is the argument of `processOutbox`. */
export function createTestOutbox(fileStorage: FileStorage, accountId: string = randomUUID()) {
  async function storeFile(appealId: string, content: string, index: number) {
    const id = randomUUID();
    const path: FilePath = `${getAppealDirectory(accountId, appealId)}/${id}/scan.pdf`;
    await fileStorage.writeText(path, content);
    return {
      id,
      path,
      fileName: `scan-${index + 1}.pdf`,
      mime: 'application/pdf',
      sizeBytes: content.length,
    };
  }

  /** Submits an appeal with one attachment for each of `fileContents`, and returns its id. */
  async function submitAppeal(fileContents: string[] = []): Promise<string> {
    const id = randomUUID();
    const attachments = await Promise.all(
      fileContents.map((content, index) => storeFile(id, content, index)),
    );
    await submitDraft(accountId, {
      id,
      type: 'general',
      values: createTestValues({ attachments }),
    });
    return id;
  }

  const apiClient = createApiClient({ apiUrl: TEST_API_URL, token: accountId });
  return {
    accountId,
    options: { accountId, apiClient, fileStorage },
    submitAppeal,
    listEntries: () => listLocalAppeals(accountId),
  };
}
