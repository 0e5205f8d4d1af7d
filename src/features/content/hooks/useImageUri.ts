import { skipToken, useQuery } from '@tanstack/react-query';

import { resolveUrl } from '@/src/api';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useServices } from '@/src/hooks/useServices';

import { getImageFile, getSavedPath } from '../rules/contentFiles';

/** Returns the URI of a favorite's copy of the image at `url`, or else its address on the server. */
export function useImageUri(url: string | undefined): string | undefined {
  const { fileStorage } = useServices();
  const apiClient = useApiClient();

  function findUri(imageUrl: string): Promise<string> {
    return fileStorage
      .getDisplayUri(getSavedPath(getImageFile(imageUrl)))
      .catch(() => resolveUrl(apiClient, imageUrl));
  }

  return useQuery({
    queryKey: ['imageUri', url],
    queryFn: url ? () => findUri(url) : skipToken,
    gcTime: 0,
    persister: undefined,
  }).data;
}
