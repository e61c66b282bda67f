import { useState } from "react";
import type { ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  clampOffset,
  type Point,
  scaleAround,
  type Size,
  type ZoomTransform,
} from "@/utils/zoom";

type ZoomGesture = {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
};

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, pan and double tap for `content` that is centered in `viewport`. */
function useZoomGesture(content: Size, viewport: Size): ZoomGesture {
  const transform = useSharedValue<ZoomTransform>({ scale: 1, x: 0, y: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const center = { x: viewport.width / 2, y: viewport.height / 2 };

  function getScaledTransform(scale: number, { x, y }: Point): ZoomTransform {
    "worklet";
    const focalPoint = { x: x - center.x, y: y - center.y };
    return clampOffset(
      scaleAround(transform.get(), scale, focalPoint),
      content,
      viewport
    );
  }

  function toggleZoomAt(point: Point): void {
    "worklet";
    const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
    transform.set(withTiming(getScaledTransform(scale, point)));
    scheduleOnRN(setIsZoomed, scale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(getScaledTransform(scale, { x: focalX, y: focalY }));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(
        clampOffset(
          { scale, x: x + changeX, y: y + changeY },
          content,
          viewport
        )
      );
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => toggleZoomAt({ x, y }));

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    animatedStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt(center),
  };
}

export { useZoomGesture };
