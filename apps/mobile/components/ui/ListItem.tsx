import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";
import { type ColorName, sizes, spacing } from "@/theme/theme";
import { AppText } from "./AppText";
import { PressableScale } from "./PressableScale";

interface ListItemProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  /** A second line. The title is bold when there is one. */
  detail?: string;
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListItem({
  title,
  titleColor,
  detail,
  value,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListItemProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText size={detail ? "body" : "subtitle"} color={titleColor} isBold={Boolean(detail)}>
            {title}
          </AppText>
          {detail ? (
            <AppText size="caption" color="textMuted">
              {detail}
            </AppText>
          ) : null}
        </View>
        {value ? <AppText color="textMuted">{value}</AppText> : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.item} {...accessibilityProps}>
        {content}
      </View>
    );
  return (
    <PressableScale onPress={onPress} style={styles.item} {...accessibilityProps}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1, gap: 2, paddingVertical: 2 },
});
