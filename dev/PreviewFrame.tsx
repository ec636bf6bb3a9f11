import type { PropsWithChildren, ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { colors, sizes } from "@/theme/theme";

/** Limits the app to the width of its column in a desktop browser. */
export function PreviewFrame({ children }: PropsWithChildren): ReactNode {
  if (Platform.OS !== "web") return children;
  return (
    <View style={styles.window}>
      <View style={styles.frame}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: "center", backgroundColor: colors.surfaceSunken },
  frame: {
    flex: 1,
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    overflow: "hidden",
    backgroundColor: colors.page,
  },
});
