import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { type ColorName, colors } from "@/theme/theme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps extends ViewProps {
  size: number;
  strokeWidth: number;
  color: ColorName;
  /** From 0 to 1, clockwise from the top. */
  fillRatio: SharedValue<number>;
}

export function ProgressRing({
  size,
  strokeWidth,
  color,
  fillRatio,
  children,
  ...viewProps
}: ProgressRingProps): ReactNode {
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: "none",
  };
  const circumference = 2 * Math.PI * circle.r;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fillRatio.get()),
  }));

  return (
    <View accessible style={[styles.ring, { width: size, height: size }]} {...viewProps}>
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          <AnimatedCircle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  arc: { position: "absolute", inset: 0, transform: [{ rotate: "-90deg" }] },
});
