import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import type { FilePath } from '@/src/services';

import { useDisplayUri } from '../hooks/useDisplayUri';

interface StoredImageProps extends Omit<ImageProps, 'source'> {
  path: FilePath;
}

/** Draws a private picture from the app's storage, and leaves no copy in the image cache. */
export function StoredImage({ path, ...imageProps }: StoredImageProps): ReactElement {
  const uri = useDisplayUri(path);
  return <Image source={uri} cachePolicy="none" {...imageProps} />;
}
