import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { clearCache, getCacheSizeBytes } from '@/src/api';
import { useToast } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useServices } from '@/src/hooks/useServices';

interface Cache {
  /** Undefined while it is being measured. */
  sizeBytes: number | undefined;
  clearCache: () => void;
}

export function useCache(): Cache {
  const { t } = useTranslation('settings');
  const { fileStorage, imageCache } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isFocused = useIsFocused();

  const sizeQuery = useQuery({
    queryKey: ['cacheSize'],
    queryFn: async () => (await getCacheSizeBytes(fileStorage)) + (await imageCache.getSizeBytes()),
    // As a tab, Settings stays mounted, so the size is measured again on each visit.
    enabled: isFocused,
    persister: undefined,
  });

  const clearing = useMutation({
    mutationFn: () =>
      Promise.all([clearCache(fileStorage, queryClient), imageCache.deleteImages()]),
    onSuccess: () => showToast(t('cache.cleared')),
    onError: (error) => showToast(getErrorMessage(error)),
    onSettled: () => sizeQuery.refetch(),
  });

  return { sizeBytes: sizeQuery.data, clearCache: clearing.mutate };
}
