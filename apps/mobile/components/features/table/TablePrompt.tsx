import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { AppText, Overline } from "@/components/ui/AppText";
import { colors, spacing } from "@/theme/theme";

/** The question printed at the top of the felt. */
export function TablePrompt({
  overline,
  children,
}: PropsWithChildren<{ overline?: string }>): ReactNode {
  return (
    <View accessible role="heading" style={styles.prompt}>
      {overline ? (
        <Overline color="feltText" isCentered>
          {overline}
        </Overline>
      ) : null}
      <AppText size="title" isBold isCentered>
        {children}
      </AppText>
    </View>
  );
}

/** Colours a span of its parent text. */
export function AccentSpan({ children }: PropsWithChildren): ReactNode {
  return <Text style={styles.accent}>{children}</Text>;
}

const styles = StyleSheet.create({
  prompt: { gap: 2, paddingHorizontal: spacing.xl },
  accent: { color: colors.accent },
});
