import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { type ColorName, colors } from "@/theme/theme";
import { CenteredSvgText } from "./CenteredSvgText";

const EDGE_RADIUS = 41;
const EDGE_SPOT_COUNT = 6;
const EDGE_SPOT_LENGTH = 16;
const EDGE_GAP_LENGTH = (2 * Math.PI * EDGE_RADIUS) / EDGE_SPOT_COUNT - EDGE_SPOT_LENGTH;
const MAXIMUM_FONT_SIZE = 46;
const LABEL_WIDTH = 86;

const MARK_PATHS = { check: "M-13 1L-4 10L13 -10", cross: "M-10 -10L10 10M10 -10L-10 10" } as const;

export interface ChipProps {
  size: number;
  color?: ColorName;
  label?: string;
  mark?: keyof typeof MARK_PATHS;
}

/** A chip seen from above. */
export function Chip({ size, color = "chipBlue", label, mark }: ChipProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-52 -52 104 104">
      <Circle cy={4} r={48} fill={colors.feltShade} />
      <Circle r={48} fill={colors[color]} />
      <Circle
        r={EDGE_RADIUS}
        fill="none"
        stroke={colors.cardFace}
        strokeWidth={12}
        strokeDasharray={[EDGE_SPOT_LENGTH, EDGE_GAP_LENGTH]}
        transform="rotate(18.8)"
      />
      <Circle r={29} fill={colors.cardFace} />
      {label ? (
        <CenteredSvgText
          x={0}
          y={0}
          fontSize={Math.min(MAXIMUM_FONT_SIZE, LABEL_WIDTH / label.length)}
          color="textInverse"
          text={label}
        />
      ) : null}
      {mark && (
        <Path
          d={MARK_PATHS[mark]}
          fill="none"
          stroke={colors.textInverse}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
