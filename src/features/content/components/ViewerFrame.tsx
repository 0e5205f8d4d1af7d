import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useStyles } from '../styles/Viewer.styles';

const SWIPE_SLOP = 16;
const CLOSE_DISTANCE = 120;
const CLOSE_VELOCITY = 900;

// Not a modal presentation: on iOS it would cover the toasts.
export const VIEWER_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'fade',
  gestureEnabled: false,
};

interface ViewerFrameProps {
  isSwipeEnabled?: boolean;
  children: ReactNode;
}

/** A black screen that closes on a swipe down. `children` fill its safe area. */
export function ViewerFrame({ isSwipeEnabled = true, children }: ViewerFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const offsetY = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  function closeViewer(): void {
    navigation.goBack();
  }

  const swipe = Gesture.Pan()
    .enabled(isSwipeEnabled)
    .maxPointers(1)
    .activeOffsetY(SWIPE_SLOP)
    .failOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) {
        scheduleOnRN(closeViewer);
      } else {
        offsetY.set(withTiming(0));
      }
    });

  return (
    <View
      onAccessibilityEscape={closeViewer}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar style="light" />}
      <GestureDetector gesture={swipe} touchAction="pan-x">
        <Animated.View style={[styles.fill, offsetStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
