import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "@/theme/theme";

/** The black page, with a centred column below the status bar. `background` fills the page. */
export function Screen({
  background,
  children,
}: PropsWithChildren<{ background?: ReactNode }>): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      {background}
      <View style={[styles.column, { paddingTop: top }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center", overflow: "hidden", backgroundColor: colors.page },
  column: { flex: 1, width: "100%", maxWidth: sizes.contentMaxWidth },
});
