import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "@/theme/theme";

const ARC_HEIGHT = 56;
const RAIL_PATH = "M0 56V50A130 50 0 0 1 130 0H260A130 50 0 0 1 390 50V56Z";
const CLOTH_PATH = "M0 56A130 50 0 0 1 130 6H260A130 50 0 0 1 390 56Z";

/** Fills its parent with the table's rail and a cloth that fades into the page. */
export const Felt = memo(function Felt(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height={ARC_HEIGHT}
        viewBox={`0 0 390 ${ARC_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={RAIL_PATH} fill={colors.feltRail} />
        <Path d={CLOTH_PATH} fill={colors.felt} />
      </Svg>
      <LinearGradient
        colors={[colors.felt, colors.feltDark, colors.page]}
        locations={[0, 0.55, 1]}
        style={styles.cloth}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The overlap hides the seam at fractional pixel ratios.
  cloth: { flex: 1, marginTop: -1 },
});
