import { useState } from 'react';

import { useImageUri } from './useImageUri';

type ImageStatus = 'loading' | 'loaded' | 'failed';

interface ImageLoad {
  uri: string | undefined;
  /** The image's `key`. It changes with `url` and with each retry. */
  imageKey: string;
  status: ImageStatus;
  setStatus: (status: ImageStatus) => void;
  retryLoad: () => void;
}

/** Tracks the loading of a viewer's picture. A new `url` resets `status` to `loading`. */
export function useImageLoad(url: string): ImageLoad {
  const uri = useImageUri(url);
  const [retryCount, setRetryCount] = useState(0);
  const imageKey = `${url}#${retryCount}`;
  const [status, setStatus] = useState<ImageStatus>('loading');
  const [statusKey, setStatusKey] = useState(imageKey);

  if (statusKey !== imageKey) {
    setStatusKey(imageKey);
    setStatus('loading');
  }

  return { uri, imageKey, status, setStatus, retryLoad: () => setRetryCount(retryCount + 1) };
}
