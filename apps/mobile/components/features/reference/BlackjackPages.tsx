import { calculateBlackjackPayoutCents } from "@sixain/dealer-engine";
import range from "lodash/range";
import type { ReactNode } from "react";
import { describeHouseRules, HOUSE_RULES } from "@/components/features/blackjack/houseRules";
import { DataTable } from "@/components/ui/DataTable";
import { DefinitionList } from "@/components/ui/DefinitionList";
import { useLocale } from "@/i18n/useLocale";

const STAKES_CENTS = [
  ...range(500, 10_000, 500),
  ...range(10_000, 20_000, 2500),
  ...range(20_000, 50_001, 10_000),
];

export function HouseRulesPage(): ReactNode {
  return <DefinitionList definitions={describeHouseRules(HOUSE_RULES, useLocale())} />;
}

export function ThreeToTwoPage(): ReactNode {
  const { t, formatEuros } = useLocale();
  const rows = STAKES_CENTS.map((stakeCents) => {
    const payoutCents = calculateBlackjackPayoutCents(stakeCents);
    return [stakeCents, payoutCents - stakeCents, payoutCents].map(formatEuros);
  });
  return (
    <DataTable
      headers={[t("blackjack.payout.stake"), t("blackjack.payout.half"), t("correction.payout")]}
      rows={rows}
    />
  );
}
