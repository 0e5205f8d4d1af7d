import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampZoom, NO_ZOOM, scaleZoom, type Size } from '../rules/zoom';

const STEP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

interface ZoomOptions {
  aspectRatio: number;
  frameSize: Size;
  /** A change from outside, such as by a button, zooms on the centre or resets. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface ZoomGesture {
  gesture: ComposedGesture;
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Pinch and double tap zoom a photo, and a drag moves it while it is zoomed. */
export function useZoomGesture({
  aspectRatio,
  frameSize,
  isZoomed,
  onZoomChange,
}: ZoomOptions): ZoomGesture {
  const zoom = useSharedValue(NO_ZOOM);
  const { width, height } = frameSize;

  useEffect(() => {
    const isScaled = zoom.get().scale > 1;
    if (isZoomed !== isScaled) {
      zoom.set(withTiming({ ...NO_ZOOM, scale: isZoomed ? STEP_SCALE : 1 }));
    }
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - width / 2, y: focalY - height / 2 };
      zoom.set(clampZoom(scaleZoom(zoom.get(), scaleChange, focus), aspectRatio, frameSize));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, aspectRatio, frameSize));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const focus = { x: x - width / 2, y: y - height / 2 };
      const target = isZoomed
        ? NO_ZOOM
        : clampZoom(scaleZoom(NO_ZOOM, STEP_SCALE, focus), aspectRatio, frameSize);
      zoom.set(
        withTiming({ ...target }, undefined, () => scheduleOnRN(onZoomChange, target.scale > 1)),
      );
    });

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, drag, doubleTap), zoomStyle };
}
