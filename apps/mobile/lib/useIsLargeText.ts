import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.3;

/** Whether the system's text scale is large enough that rows should stack vertically. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
