import type { ReactElement } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { AppText } from '@/src/components/ui';

import type { HoldProps } from '../hooks/useHoldGesture';
import { useStyles } from '../styles/SlidePlayer.styles';

interface SlideCaptionProps {
  text: string;
  onPress: () => void;
  holdProps: HoldProps;
}

/** It covers the bottom of the slide, so it handles presses. A screen reader gets only its text. */
export function SlideCaption({ text, onPress, holdProps }: SlideCaptionProps): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.caption}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={styles.captionContent}
        {...holdProps}
      >
        <AppText variant="heading" color="onMedia">
          {text}
        </AppText>
      </Pressable>
    </ScrollView>
  );
}
