import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { useServices } from '@/src/hooks/useServices';
import type { FilePath } from '@/src/services';

interface StoredImageProps extends Omit<ImageProps, 'source'> {
  path: FilePath;
}

/** Draws a private picture from the app's storage, and leaves no copy in the image cache. */
export function StoredImage({ path, ...imageProps }: StoredImageProps): ReactElement {
  const { fileStorage } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['displayUri', path],
    queryFn: () => fileStorage.getDisplayUri(path),
    staleTime: Infinity,
    persister: undefined,
  });
  return <Image source={uri} cachePolicy="none" {...imageProps} />;
}
