import {
  explainShowdown,
  HAND_RANK_EXAMPLES,
  HAND_RANKS,
  TIE_BREAK_EXAMPLE_IDS,
  TIE_BREAK_EXAMPLES,
} from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { describeDecider, describeWinners } from "@/components/features/poker/pokerText";
import { ShowdownExample } from "@/components/features/poker/ShowdownExample";
import { CardRow } from "@/components/features/table/CardRow";
import { AppText } from "@/components/ui/AppText";
import { ListPanel } from "@/components/ui/Panel";
import { Section } from "@/components/ui/Section";
import { useLocale } from "@/i18n/useLocale";
import { useIsLargeText } from "@/lib/useIsLargeText";
import { spacing } from "@/theme/theme";
import { FeltPanel } from "./FeltPanel";

export function HandRanksPage(): ReactNode {
  const { t } = useLocale();
  const isLargeText = useIsLargeText();
  return (
    <ListPanel>
      {[...HAND_RANKS].reverse().map((rank) => (
        <View key={rank} style={[styles.rank, !isLargeText && styles.row]}>
          <View accessible style={styles.texts}>
            <AppText size="subtitle" isBold>
              {t(`poker.ranks.${rank}`)}
            </AppText>
            <AppText size="caption" color="textMuted">
              {t(`reference.handRanks.${rank}`)}
            </AppText>
          </View>
          <CardRow cards={HAND_RANK_EXAMPLES[rank]} cardWidth={30} />
        </View>
      ))}
    </ListPanel>
  );
}

export function TieBreaksPage(): ReactNode {
  const locale = useLocale();
  return TIE_BREAK_EXAMPLE_IDS.map((exampleId) => {
    const deal = TIE_BREAK_EXAMPLES[exampleId];
    const explanation = explainShowdown(deal.board, deal.hands);
    return (
      <Section key={exampleId} title={locale.t(`reference.tieBreaks.${exampleId}`)}>
        <FeltPanel illustration={<ShowdownExample deal={deal} explanation={explanation} />}>
          <AppText size="subtitle" isBold isCentered>
            {describeWinners(explanation.winnerIndexes, locale)}
          </AppText>
          <AppText color="textMuted" isCentered>
            {describeDecider(explanation.decider, locale)}
          </AppText>
        </FeltPanel>
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  rank: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  texts: { flexShrink: 1 },
});
