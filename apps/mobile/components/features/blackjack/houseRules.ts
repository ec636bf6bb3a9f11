import type { Definition } from "@/components/ui/DefinitionList";
import type { Locale } from "@/i18n/useLocale";

export const HOUSE_RULES = [
  "blackjack",
  "higherTotal",
  "equalTotal",
  "lowerTotal",
  "bothBust",
  "blackjackAgainst21",
  "bothBlackjack",
  "double",
  "ace",
  "dealerDraws",
  "dealerStands",
  "dealerBusts",
] as const;
export type HouseRule = (typeof HOUSE_RULES)[number];

export function describeHouseRules(rules: readonly HouseRule[], { t }: Locale): Definition[] {
  return rules.map((rule) => ({
    term: t(`blackjack.rules.${rule}.term`),
    value: t(`blackjack.rules.${rule}.value`),
  }));
}
