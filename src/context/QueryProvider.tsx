import {
  focusManager,
  onlineManager,
  type QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { pruneDownloadCache, pruneQueryCache } from '@/src/api';
import { useServices } from '@/src/hooks/useServices';

interface QueryProviderProps {
  queryClient: QueryClient;
  children: ReactNode;
}

/** Refetches on reconnect and on return to the foreground, and bounds the stored cache. */
export function QueryProvider({ queryClient, children }: QueryProviderProps): ReactElement {
  const { connectivity, fileStorage } = useServices();

  useEffect(() => {
    onlineManager.setOnline(connectivity.isOnline());
    return connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  }, [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState !== 'background');
      if (appState === 'background') {
        void pruneQueryCache(fileStorage);
        void pruneDownloadCache(fileStorage);
      }
    });
    return () => subscription.remove();
  }, [fileStorage]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
