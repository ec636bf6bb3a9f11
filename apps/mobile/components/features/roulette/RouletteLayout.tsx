import {
  getNumberColor,
  isNumberPrinted,
  type LabelMode,
  type LayoutPoint,
  type NumberColor,
  ROULETTE_NUMBERS,
} from "@sixain/dealer-engine";
import { memo, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Ellipse, G, Rect } from "react-native-svg";
import { CenteredSvgText } from "@/components/features/table/CenteredSvgText";
import { Chip, type ChipProps } from "@/components/features/table/Chip";
import { DealIn } from "@/components/features/table/DealIn";
import { colors } from "@/theme/theme";
import {
  convertToViewPoint,
  getCellRectangle,
  isNumberInFrame,
  type LayoutFrame,
} from "./layoutFrame";

const NUMBER_COLORS: Record<NumberColor, string> = {
  red: colors.numberRed,
  black: colors.numberBlack,
  green: colors.numberGreen,
};

interface RouletteLayoutProps {
  frame: LayoutFrame;
  labelMode?: LabelMode;
  highlightedNumbers: readonly number[];
  highlightColor?: "accent" | "correct";
}

/** `children` are `LayoutChip` elements. */
export function RouletteLayout({
  frame,
  labelMode = "all",
  highlightedNumbers,
  highlightColor = "accent",
  children,
}: PropsWithChildren<RouletteLayoutProps>): ReactNode {
  const color = colors[highlightColor];
  return (
    <View style={styles.layout}>
      <View aria-hidden>
        <Svg width={frame.width} height={frame.height}>
          {highlightedNumbers.map((number) => (
            <Rect
              key={number}
              {...getCellRectangle(number, frame)}
              fill={color}
              fillOpacity={0.16}
              stroke={color}
              strokeWidth={2.5}
            />
          ))}
          <NumberGrid frame={frame} labelMode={labelMode} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const NumberGrid = memo(function NumberGrid({
  frame,
  labelMode,
}: {
  frame: LayoutFrame;
  labelMode: LabelMode;
}): ReactNode {
  const radiusY = frame.labelHeight / 2;
  return ROULETTE_NUMBERS.filter((number) => isNumberInFrame(number, frame)).map((number) => {
    const cell = getCellRectangle(number, frame);
    const x = cell.x + cell.width / 2;
    const y = cell.y + cell.height / 2;
    return (
      <G key={number}>
        <Rect
          {...cell}
          fill="none"
          stroke={colors.feltLine}
          strokeOpacity={0.7}
          strokeWidth={1.25}
        />
        {isNumberPrinted(number, labelMode) && (
          <G>
            <Ellipse
              cx={x}
              cy={y}
              rx={radiusY * 1.2}
              ry={radiusY}
              fill={NUMBER_COLORS[getNumberColor(number)]}
              stroke={colors.feltBorder}
            />
            <CenteredSvgText
              x={x}
              y={y}
              fontSize={radiusY * 1.35}
              color="text"
              text={String(number)}
            />
          </G>
        )}
      </G>
    );
  });
});

interface LayoutChipProps extends Omit<ChipProps, "size"> {
  frame: LayoutFrame;
  point: LayoutPoint;
  description: string;
  staggerIndex?: number;
}

export function LayoutChip({
  frame,
  point,
  description,
  staggerIndex,
  ...chipProps
}: LayoutChipProps): ReactNode {
  const { x, y } = convertToViewPoint(point, frame);
  const radius = frame.chipSize / 2;
  return (
    <DealIn
      accessible
      role="img"
      aria-label={description}
      staggerIndex={staggerIndex}
      style={[styles.chip, { left: x - radius, top: y - radius }]}
    >
      <Chip size={frame.chipSize} {...chipProps} />
    </DealIn>
  );
}

const styles = StyleSheet.create({
  layout: { alignSelf: "center" },
  chip: { position: "absolute" },
});
