import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const COMPACT_HEIGHT_LIMIT = 720;

/** Whether the safe area is short enough that controls should take their minimum size. */
export function useIsCompactHeight(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < COMPACT_HEIGHT_LIMIT;
}
