import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { colors } from "@/theme/theme";
import { NoticeHost } from "./NoticeHost";
import { useAppLifecycle } from "./useAppLifecycle";

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

export function AppNavigator(): ReactNode {
  useAppLifecycle();
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <ThemeProvider value={NAVIGATION_THEME}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen
            name="drill"
            dangerouslySingular
            options={{ animation: "fade", gestureEnabled: false }}
          />
          <Stack.Screen name="result" options={{ animation: "fade" }} />
          <Stack.Screen name="paywall" options={{ animation: "slide_from_bottom" }} />
        </Stack>
      </ThemeProvider>
      <NoticeHost />
    </GestureHandlerRootView>
  );
}
