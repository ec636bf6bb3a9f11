import { useWindowDimensions } from "react-native";
import { sizes } from "@/theme/theme";

/** Returns the width of the screen's centred column. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.contentMaxWidth);
}
