import { type BottomTabNavigationOptions, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/Icon";
import { useLocale } from "@/i18n/useLocale";
import { colors, fontFamilies, fontSizes, spacing } from "@/theme/theme";

const TAB_BAR_HEIGHT = 60;

function createTabOptions(
  title: string,
  icon: "home" | "stats-chart" | "settings",
): BottomTabNavigationOptions {
  return {
    title,
    // The default label on iOS appends English text.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={icon} size={24} color="text" />
      ) : (
        <Icon name={`${icon}-outline`} size={24} />
      ),
  };
}

export default function TabLayout(): ReactNode {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(t("tabs.home"), "home")} />
      <Tabs.Screen name="progress" options={createTabOptions(t("tabs.progress"), "stats-chart")} />
      <Tabs.Screen name="settings" options={createTabOptions(t("tabs.settings"), "settings")} />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  label: {
    fontFamily: fontFamilies.bold,
    fontWeight: "normal",
    fontSize: fontSizes.label,
    includeFontPadding: false,
  },
});
