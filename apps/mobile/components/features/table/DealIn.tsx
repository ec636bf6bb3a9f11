import { type ReactNode, useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

// MAXIMUM_DELAY_MS + DURATION_MS is the 250 ms of the dealing phase.
const DURATION_MS = 150;
const MAXIMUM_DELAY_MS = 100;
const STAGGER_MS = 25;
const START_OFFSET = -16;

/** Fades and slides its children in on mount. A higher `staggerIndex` starts later. */
export function DealIn({
  staggerIndex = 0,
  style,
  ...viewProps
}: ViewProps & { staggerIndex?: number }): ReactNode {
  const progress = useSharedValue(0);
  const dealStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: START_OFFSET * (1 - progress.get()) }],
  }));

  useEffect(() => {
    const delayMs = Math.min(staggerIndex * STAGGER_MS, MAXIMUM_DELAY_MS);
    progress.set(
      withDelay(delayMs, withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) })),
    );
  }, [progress, staggerIndex]);

  return <Animated.View style={[style, dealStyle]} {...viewProps} />;
}
