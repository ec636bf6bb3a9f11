import type { ReactNode } from "react";
import { Text } from "react-native-svg";
import { type ColorName, colors, fontFamilies } from "@/theme/theme";

/** League Spartan's cap height, as a ratio of the font size. */
const CAP_HEIGHT_RATIO = 0.66;

interface CenteredSvgTextProps {
  x: number;
  y: number;
  fontSize: number;
  color: ColorName;
  text: string;
}

/** Bold SVG text whose capitals and digits are centred on (`x`, `y`). */
export function CenteredSvgText({ x, y, fontSize, color, text }: CenteredSvgTextProps): ReactNode {
  return (
    <Text
      x={x}
      y={y + (fontSize * CAP_HEIGHT_RATIO) / 2}
      fontSize={fontSize}
      fontFamily={fontFamilies.bold}
      fill={colors[color]}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}
