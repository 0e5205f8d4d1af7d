import { useSyncExternalStore } from 'react';

import { getUploadFraction, uploadProgressChanged } from '../outbox/uploadProgress';

/** Returns the uploaded share of an appeal, or null unless it is being sent right now. */
export function useUploadFraction(appealId: string): number | null {
  return useSyncExternalStore(uploadProgressChanged.subscribe, () => getUploadFraction(appealId));
}
