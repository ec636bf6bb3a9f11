import range from "lodash/range";
import type { ReactNode } from "react";
import Svg, { Ellipse, G, Path } from "react-native-svg";
import { colors } from "@/theme/theme";

const CHIPS_PER_STACK = 20;
const MAXIMUM_COLUMN_COUNT = 5;
const RADIUS_X = 42;
const RADIUS_Y = 12;
const CHIP_THICKNESS = 6;
/** Separates a stack from the one behind it. */
const OUTLINE_WIDTH = 5;
const COLUMN_PITCH = 2 * RADIUS_X + 10;
const ROW_PITCH = 2 * RADIUS_Y + 16;

/** Draws `chipCount` chips from the side, in stacks of 20, inside a square of `size`. */
export function ChipStacks({ chipCount, size }: { chipCount: number; size: number }): ReactNode {
  const stackCount = Math.ceil(chipCount / CHIPS_PER_STACK);
  const columnCount = Math.min(Math.ceil(Math.sqrt(stackCount)), MAXIMUM_COLUMN_COUNT);
  const rowCount = Math.ceil(stackCount / columnCount);
  const top = -CHIPS_PER_STACK * CHIP_THICKNESS - RADIUS_Y - OUTLINE_WIDTH;
  const bottom = (rowCount - 1) * ROW_PITCH + RADIUS_Y + OUTLINE_WIDTH;

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-COLUMN_PITCH / 2} ${top} ${columnCount * COLUMN_PITCH} ${bottom - top}`}
      preserveAspectRatio="xMidYMax meet"
    >
      {range(stackCount).map((stackIndex) => (
        <G
          key={stackIndex}
          transform={`translate(${(stackIndex % columnCount) * COLUMN_PITCH} ${Math.floor(stackIndex / columnCount) * ROW_PITCH})`}
        >
          <Stack chipCount={Math.min(CHIPS_PER_STACK, chipCount - stackIndex * CHIPS_PER_STACK)} />
        </G>
      ))}
    </Svg>
  );
}

/** Returns the path of the front edge at each height, measured in chips from the base. */
function createEdgePath(heights: readonly number[]): string {
  return heights
    .map(
      (height) =>
        `M${-RADIUS_X} ${-height * CHIP_THICKNESS}a${RADIUS_X} ${RADIUS_Y} 0 0 0 ${2 * RADIUS_X} 0`,
    )
    .join("");
}

/** Returns the path of the white edge spots, which are offset on every other chip. */
function createSpotPath(chipCount: number): string {
  return range(chipCount)
    .flatMap((chipIndex) =>
      (chipIndex % 2 === 0 ? [20, 80, 140] : [50, 110]).map((startDegrees) => {
        const [start, end] = [startDegrees, startDegrees + 20].map((degrees) => {
          const angle = (degrees * Math.PI) / 180;
          return {
            x: RADIUS_X * Math.cos(angle),
            y: RADIUS_Y * Math.sin(angle) - chipIndex * CHIP_THICKNESS,
          };
        });
        return `M${start.x} ${start.y - CHIP_THICKNESS}V${start.y}L${end.x} ${end.y}v${-CHIP_THICKNESS}Z`;
      }),
    )
    .join("");
}

function Stack({ chipCount }: { chipCount: number }): ReactNode {
  const topY = -chipCount * CHIP_THICKNESS;
  const sidePath = `${createEdgePath([0])}V${topY}H${-RADIUS_X}Z`;
  return (
    <>
      <Path d={sidePath} fill="none" stroke={colors.feltDark} strokeWidth={OUTLINE_WIDTH} />
      <Ellipse cy={topY - OUTLINE_WIDTH} rx={RADIUS_X} ry={RADIUS_Y} fill={colors.feltDark} />
      <Path d={sidePath} fill={colors.chipBlueEdge} />
      <Path d={createSpotPath(chipCount)} fill={colors.cardFace} />
      <Path d={createEdgePath(range(chipCount))} fill="none" stroke={colors.feltShade} />
      <Ellipse cy={topY} rx={RADIUS_X} ry={RADIUS_Y} fill={colors.chipBlue} />
      <Ellipse cy={topY} rx={RADIUS_X * 0.6} ry={RADIUS_Y * 0.6} fill={colors.cardFace} />
    </>
  );
}
