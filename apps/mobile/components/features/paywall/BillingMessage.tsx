import { type ReactNode, useEffect } from "react";
import { Banner, type BannerProps } from "@/components/ui/Banner";
import { useLocale } from "@/i18n/useLocale";
import { announceMessage } from "@/lib/screenReader";
import type { TransactionOutcome } from "@/stores/entitlementStore";

const APPEARANCES: Record<TransactionOutcome, Omit<BannerProps, "message">> = {
  success: { tone: "correct", icon: "checkmark-circle" },
  offline: { tone: "accent", icon: "cloud-offline" },
  refused: { tone: "wrong", icon: "alert-circle" },
  cancelled: { tone: "neutral", icon: "information-circle" },
  pending: { tone: "accent", icon: "hourglass" },
  unavailable: { tone: "wrong", icon: "alert-circle" },
  nothingToRestore: { tone: "neutral", icon: "information-circle" },
};

export function BillingMessage({ outcome }: { outcome: TransactionOutcome | null }): ReactNode {
  const { t } = useLocale();

  useEffect(() => {
    if (outcome) announceMessage(t(`paywall.outcomes.${outcome}`));
  }, [outcome, t]);

  return outcome && <Banner message={t(`paywall.outcomes.${outcome}`)} {...APPEARANCES[outcome]} />;
}
