import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "./Chip";
import { DealIn } from "./DealIn";

const SIDE_CHIP_RATIO = 0.66;

/** An illustration: `size` is the diameter of the middle chip. */
export function ChipTrio({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden style={styles.row}>
      <DealIn staggerIndex={2}>
        <Chip size={size * SIDE_CHIP_RATIO} color="chipRed" label="5" />
      </DealIn>
      <DealIn>
        <Chip size={size} color="chipBrass" label="7" />
      </DealIn>
      <DealIn staggerIndex={4}>
        <Chip size={size * SIDE_CHIP_RATIO} label="3" />
      </DealIn>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 2 },
});
