import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export const useIsScreenReaderEnabled = create<boolean>(() => false);

/** Keeps `useIsScreenReaderEnabled` current. Returns the function that unsubscribes. */
export function trackScreenReader(getInitialState: () => Promise<boolean>): () => void {
  const setIsEnabled = (isEnabled: boolean): void => useIsScreenReaderEnabled.setState(isEnabled);
  getInitialState().then(setIsEnabled);
  const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", setIsEnabled);
  return () => subscription.remove();
}

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
