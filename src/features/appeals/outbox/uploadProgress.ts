import { createEmitter } from '@/src/utils/emitter';

interface UploadProgress {
  appealId: string;
  /** The uploaded share of the appeal's bytes, from 0 to 1. */
  fraction: number;
}

// The outbox sends one appeal at a time.
let currentProgress: UploadProgress | null = null;

export const uploadProgressChanged = createEmitter();

export function setUploadProgress(progress: UploadProgress | null): void {
  currentProgress = progress;
  uploadProgressChanged.emit();
}

export function isAnyAppealBeingSent(): boolean {
  return currentProgress !== null;
}

/** Returns null unless `appealId` is being sent right now. */
export function getUploadFraction(appealId: string): number | null {
  return currentProgress?.appealId === appealId ? currentProgress.fraction : null;
}
