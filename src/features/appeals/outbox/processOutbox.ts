import { isRetryableError, ProblemError } from '@/src/api';
import type { Appeal } from '@/src/api/generated/sdk';
import { FileStorageError } from '@/src/services';
import { createTaskQueue } from '@/src/utils/taskQueue';

import { getRetryDelayMs, isRetryDue } from '../rules/retrySchedule';
import type { Refusal, SendingAppeal } from '../storage/localAppeal';
import { listLocalAppeals, removeLocalAppeal } from '../storage/localAppealStore';
import { recordFailure, recordRefusal } from '../storage/transitions';
import { deliverAppeal } from './deliverAppeal';
import type { DeliveryOptions } from './deliverAppeal';
import { setUploadProgress } from './uploadProgress';

export interface OutboxOptions extends DeliveryOptions {
  /** Also sends the entries whose retry deadline is still ahead. */
  ignoreDeadlines?: boolean;
  /** Runs before the entry is removed, so that the appeal is never absent from the screen. */
  onAppealFiled?: (appeal: Appeal) => Promise<void>;
}

const enqueueRun = createTaskQueue();

/** Returns null for a failure that is retryable. */
function getRefusal(error: unknown): Refusal | null {
  if (error instanceof FileStorageError && error.code === 'fileMissing') {
    return { code: 'local_file_missing', fieldNames: [] };
  }
  if (error instanceof ProblemError && !isRetryableError(error)) {
    return { code: error.code, fieldNames: error.fieldErrors.map(({ field }) => field) };
  }
  return null;
}

/** Resolves to the entry's next deadline, or to null if it needs no retry in this session. */
async function processEntry(entry: SendingAppeal, options: OutboxOptions): Promise<number | null> {
  if (!options.ignoreDeadlines && !isRetryDue(entry.nextAttemptAtMs, Date.now())) {
    return entry.nextAttemptAtMs;
  }
  try {
    const appeal = await deliverAppeal(entry, options);
    await options.onAppealFiled?.(appeal);
    await removeLocalAppeal(options, entry.id);
    return null;
  } catch (error) {
    const isUnauthorized = error instanceof ProblemError && error.status === 401;
    if (isUnauthorized || options.signal?.aborted) {
      return null;
    }

    const refusal = getRefusal(error);
    if (refusal) {
      await recordRefusal(options.accountId, entry.id, refusal);
      return null;
    }
    const failureCount = entry.failureCount + 1;
    const nextAttemptAtMs = Date.now() + getRetryDelayMs(failureCount);
    await recordFailure(options.accountId, entry.id, { failureCount, nextAttemptAtMs });
    return nextAttemptAtMs;
  } finally {
    setUploadProgress(null);
  }
}

/** A failure of the phone's storage cannot be recorded, so its deadline is kept in memory. */
function getStorageFailureDeadline(): number {
  return Date.now() + getRetryDelayMs(1);
}

async function processEntries(options: OutboxOptions): Promise<number | null> {
  const localAppeals = await listLocalAppeals(options.accountId);
  const oldestFirst = localAppeals.filter((appeal) => appeal.status === 'sending').reverse();
  const deadlines: number[] = [];
  for (const entry of oldestFirst) {
    const deadline = await processEntry(entry, options).catch(getStorageFailureDeadline);
    if (deadline !== null) {
      deadlines.push(deadline);
    }
  }
  return deadlines.length > 0 ? Math.min(...deadlines) : null;
}

/**
 * Sends an account's due entries, after any run that is active has ended. Resolves to the time of
 * the next retry in milliseconds since the epoch, or to null if there is none. Never rejects.
 */
export function processOutbox(options: OutboxOptions): Promise<number | null> {
  return enqueueRun(() => processEntries(options).catch(getStorageFailureDeadline));
}
