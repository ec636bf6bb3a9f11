import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PaywallScreen } from "@/components/features/paywall/PaywallScreen";
import { paywallReasonSchema } from "@/components/features/paywall/paywallReason";

export default function PaywallRoute(): ReactNode {
  return <PaywallScreen params={paywallReasonSchema.parse(useLocalSearchParams())} />;
}
