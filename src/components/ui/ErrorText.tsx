import type { ReactElement } from 'react';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { AppText } from './AppText';

interface ErrorTextProps {
  message: string | undefined;
}

/** Shows and announces an inline error. Renders nothing without a `message`. */
export function ErrorText({ message }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
