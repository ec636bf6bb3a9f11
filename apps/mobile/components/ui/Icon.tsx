import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { type ColorName, colors } from "@/theme/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains an icon carries the accessibility label. */
export function Icon({ name, size = 20, color = "textMuted" }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
