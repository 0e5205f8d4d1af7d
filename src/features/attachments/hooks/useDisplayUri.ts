import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/src/hooks/useServices';
import type { FilePath } from '@/src/services';

/** Returns the URI from which an image view can read `path`, or undefined until it is known. */
export function useDisplayUri(path: FilePath): string | undefined {
  const { fileStorage } = useServices();
  return useQuery({
    queryKey: ['displayUri', path],
    queryFn: () => fileStorage.getDisplayUri(path),
    staleTime: Infinity,
    persister: undefined,
  }).data;
}
