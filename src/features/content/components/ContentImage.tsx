import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';

import { useImageUri } from '../hooks/useImageUri';
import { useStyles } from '../styles/ContentImage.styles';

interface ContentImageProps {
  url: string;
  /** Shown until `url` has loaded. */
  thumbnailUrl?: string;
  style: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** A decorative picture that fills its frame. The control around it carries the label. */
export function ContentImage({
  url,
  thumbnailUrl,
  style,
  children,
}: ContentImageProps): ReactElement {
  const styles = useStyles();
  const uri = useImageUri(url);
  const thumbnailUri = useImageUri(thumbnailUrl);
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View style={[styles.frame, style]}>
      <Icon name="image" color="skeleton" size={28} />
      <Image
        // A new key loads a failed image again when the connection returns.
        key={String(hasFailed && isOnline)}
        source={uri}
        placeholder={thumbnailUri}
        placeholderContentFit="cover"
        accessibilityLabel=""
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</View>
    </View>
  );
}
