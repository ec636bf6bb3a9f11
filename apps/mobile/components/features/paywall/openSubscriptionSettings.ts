import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { i18n } from "@/i18n/i18n";
import { showNotice } from "@/lib/notices";

const SUBSCRIPTIONS_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";

export function openSubscriptionSettings(): void {
  openURL(SUBSCRIPTIONS_URL).catch(() => showNotice("error", i18n.t("settings.storeLinkFailed")));
}
