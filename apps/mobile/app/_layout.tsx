import type { ReactNode } from "react";
import { AppNavigator } from "@/components/features/root/AppNavigator";
import { useLanguageSetting } from "@/components/features/root/useLanguageSetting";
import { useLaunch } from "@/components/features/root/useLaunch";

export { AppErrorBoundary as ErrorBoundary } from "@/components/features/root/AppErrorBoundary";

/** Puts the tabs below any deep link, so that Back leads to Home. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  const isReady = useLaunch();
  useLanguageSetting();
  // The splash screen stays visible until AppNavigator mounts.
  return isReady && <AppNavigator />;
}
