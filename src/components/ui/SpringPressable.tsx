import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

type SpringPressableProps = Omit<
  PressableProps,
  "children" | "style" | "onPressIn" | "onPressOut"
> & {
  children?: ReactNode;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
};

const SPRING_CONFIG = { mass: 0.5, damping: 18, stiffness: 420 };
const PRESSED_OPACITY_DROP = 0.25;
const DISABLED_OPACITY = 0.45;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Shrinks and dims while pressed. Reanimated skips the spring under reduced motion. */
function SpringPressable({
  pressedScale = 0.96,
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const idleOpacity = pressableProps.disabled ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: idleOpacity - pressProgress.get() * PRESSED_OPACITY_DROP,
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, animatedStyle]}
    />
  );
}

export { SpringPressable };
export type { SpringPressableProps };
