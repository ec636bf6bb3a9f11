import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { type ColorName, colors, radii, sizes, spacing } from "@/theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { PressableScale, type PressableScaleProps } from "./PressableScale";

const LABEL_COLORS = {
  primary: "textInverse",
  accent: "textInverse",
  outline: "text",
  destructive: "wrong",
  plain: "textMuted",
  disabled: "textMuted",
} as const satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<PressableScaleProps, "children"> {
  label: string;
  variant?: Exclude<keyof typeof LABEL_COLORS, "disabled">;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  /** Drawn behind the label. */
  background?: ReactNode;
}

export function Button({
  label,
  variant = "primary",
  icon,
  isSmall,
  isBusy,
  background,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const appearance = disabled && !isBusy ? "disabled" : variant;
  const labelColor = LABEL_COLORS[appearance];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isSmall && styles.small, styles[appearance], style]}
      {...pressableProps}
    >
      {background}
      {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && <Icon name={icon} size={16} color={labelColor} />}
      <AppText size={isSmall ? "body" : "subtitle"} color={labelColor} isBold isCentered>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  small: { minHeight: sizes.touchTarget },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.borderStrong },
  destructive: { backgroundColor: colors.wrongSurface },
  plain: { backgroundColor: colors.transparent },
  disabled: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
});
