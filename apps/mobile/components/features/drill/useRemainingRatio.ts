import { useEffect } from "react";
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { getElapsedMs, type Timer } from "@/stores/timer";

/** One step moves the timer ring by about a point, and the ring is redrawn only on a step. */
const STEP_COUNT = 100;

/** Follows `timer` from 1 to 0. It shows time, so it also runs under reduced motion. */
export function useRemainingRatio(timer: Timer): SharedValue<number> {
  const remainingRatio = useSharedValue(1);

  useEffect(() => {
    if (timer.durationMs === null) return;
    const remainingMs = timer.durationMs - getElapsedMs(timer);
    remainingRatio.set(remainingMs / timer.durationMs);
    if (timer.resumedAtMs === null) return;
    remainingRatio.set(
      withTiming(0, {
        duration: remainingMs,
        easing: Easing.steps(STEP_COUNT),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [remainingRatio, timer]);

  return remainingRatio;
}
