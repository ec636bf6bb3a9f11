import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { useDependencies } from "@/lib/dependencies";
import { trackScreenReader } from "@/lib/screenReader";
import { useAppStateChange } from "@/lib/useAppStateChange";
import { startClock, synchronizeClock } from "@/stores/clockStore";
import { refreshEntitlement } from "@/stores/entitlementStore";
import { startHistoryLoad } from "@/stores/progressStore";

/** Runs the work that follows the first render, and keeps the stores in step with the system. */
export function useAppLifecycle(): void {
  const { billing, isScreenReaderEnabled } = useDependencies();

  useEffect(() => {
    hideSplashScreen();
    startHistoryLoad();
    refreshEntitlement(billing);
  }, [billing]);

  useEffect(startClock, []);
  useEffect(() => trackScreenReader(isScreenReaderEnabled), [isScreenReaderEnabled]);

  useAppStateChange((status) => {
    if (status !== "active") return;
    synchronizeClock();
    // The learner may have renewed, cancelled or approved a purchase in the store's own app.
    refreshEntitlement(billing);
  });
}
