import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, type ToneName, tones } from "@/theme/theme";

export function IconTile({ tone, children }: PropsWithChildren<{ tone: ToneName }>): ReactNode {
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
  },
});
