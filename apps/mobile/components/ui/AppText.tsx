import { createContext, type ReactNode, useContext } from "react";
import { StyleSheet, Text, type TextProps, useWindowDimensions } from "react-native";
import { type ColorName, colors, type FontSizeName, fontFamilies, fontSizes } from "@/theme/theme";

/** The upper limit on the system's text scale. */
export const MaxFontScaleContext = createContext(2);

/** Returns the scale at which `AppText` renders here. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));
}

/** As on iOS and Android, a heading grows by no more points than running text does. */
function calculateMaxMultiplier(size: FontSizeName, maxFontScale: number): number {
  return 1 + (maxFontScale - 1) * Math.min(1, fontSizes.subtitle / fontSizes[size]);
}

interface AppTextProps extends TextProps {
  size?: FontSizeName;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
}

export function AppText({
  size = "body",
  color = "text",
  isBold,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={calculateMaxMultiplier(size, useContext(MaxFontScaleContext))}
      style={[
        styles.text,
        isBold && styles.bold,
        isCentered && styles.centered,
        { fontSize: fontSizes[size], color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

/** The small uppercase label above a value or a section. */
export function Overline({ style, ...textProps }: AppTextProps): ReactNode {
  return (
    <AppText
      size="label"
      color="textMuted"
      isBold
      style={[styles.overline, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fontFamilies.regular, includeFontPadding: false, flexShrink: 1 },
  bold: { fontFamily: fontFamilies.bold },
  centered: { textAlign: "center" },
  overline: { textTransform: "uppercase", letterSpacing: 1 },
});
