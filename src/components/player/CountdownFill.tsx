import { type ReactElement, useEffect } from "react";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { createStyles } from "@/hooks/theme/styles";
import { type Countdown, getRemainingMs } from "@/utils/player/session";

type CountdownFillProps = { countdown: Countdown };

/** Covers the elapsed share of its parent, from the start edge. */
function CountdownFill({ countdown }: CountdownFillProps): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    width: `${progress.get() * 100}%`,
  }));

  useEffect(() => {
    const remainingMs = getRemainingMs(countdown, Date.now());
    progress.set(1 - remainingMs / countdown.durationMs);
    if (countdown.status === "paused") return;
    progress.set(
      withTiming(1, {
        duration: remainingMs,
        easing: Easing.linear,
        // Reduced motion would fill the cell at once, which would show a wrong time.
        reduceMotion: ReduceMotion.Never,
      })
    );
  }, [countdown, progress]);

  return <Animated.View style={[styles.fill, animatedStyle]} />;
}

const useStyles = createStyles((colors) => ({
  fill: {
    position: "absolute",
    top: 0,
    bottom: 0,
    start: 0,
    backgroundColor: colors.infoFill,
  },
}));

export { CountdownFill };
