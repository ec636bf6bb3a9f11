import {
  BET_KINDS,
  COMMON_PICTURE_NUMBER,
  createPayoutLine,
  getNumberCell,
  listBetPositions,
  listCompleteGroups,
  ODDS_BY_BET_KIND,
} from "@sixain/dealer-engine";
import range from "lodash/range";
import uniqBy from "lodash/uniqBy";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { BetExcerpt } from "@/components/features/roulette/BetExcerpt";
import { AppText } from "@/components/ui/AppText";
import { DataTable } from "@/components/ui/DataTable";
import { Section } from "@/components/ui/Section";
import { type Locale, useLocale } from "@/i18n/useLocale";
import { useIsLargeText } from "@/lib/useIsLargeText";
import { FeltPanel, PanelGrid } from "./FeltPanel";

const EXCERPT_AREA = { width: 156, height: 132 };
const MAXIMUM_CHIP_COUNT = 20;
const MIDDLE_COLUMN_X = 1;

export function BetsPage(): ReactNode {
  const { t } = useLocale();
  const panelStyle = useIsLargeText() ? styles.fullWidth : styles.halfWidth;
  const positions = uniqBy(listBetPositions(COMMON_PICTURE_NUMBER), (position) => position.kind);
  return (
    <PanelGrid>
      {positions.map(({ kind, numbers }) => (
        <FeltPanel
          key={kind}
          style={panelStyle}
          illustration={
            <BetExcerpt
              area={EXCERPT_AREA}
              winningNumber={COMMON_PICTURE_NUMBER}
              bets={[{ kind, numbers, chipCount: 1 }]}
              highlightedNumbers={numbers}
            />
          }
        >
          <AppText isBold isCentered>
            {t(`roulette.bets.${kind}`)}
          </AppText>
          <AppText size="title" color="accent" isBold>
            {t("roulette.odds", { odds: ODDS_BY_BET_KIND[kind] })}
          </AppText>
          <AppText size="caption" color="textMuted">
            {t("reference.numberCount", { count: numbers.length })}
          </AppText>
        </FeltPanel>
      ))}
    </PanelGrid>
  );
}

export function TimesTablesPage(): ReactNode {
  const { t, formatInteger } = useLocale();
  const headers = [
    t("roulette.conversion.chipCount"),
    ...BET_KINDS.map((kind) => `×${ODDS_BY_BET_KIND[kind]}`),
  ];
  const rows = range(1, MAXIMUM_CHIP_COUNT + 1).map((chipCount) =>
    [chipCount, ...BET_KINDS.map((kind) => createPayoutLine(kind, chipCount).payoutChips)].map(
      formatInteger,
    ),
  );
  return <DataTable headers={headers} rows={rows} headingFlex={1.2} />;
}

export function CompletesPage(): ReactNode {
  const locale = useLocale();
  const { t, formatInteger } = locale;
  const headers = [
    t("reference.number"),
    t("roulette.conversion.chipCount"),
    t("correction.payout"),
  ];
  return (["complete", "fullComplete"] as const).map((type) => (
    <Section key={type} title={t(`reference.${type}.title`)}>
      <AppText color="textMuted">{t(`reference.${type}.summary`)}</AppText>
      <DataTable
        headers={headers}
        rows={listCompleteGroups().map((group) => [
          formatNumberGroup(group.numbers, locale),
          formatInteger(group[type].chipCount),
          formatInteger(group[type].payoutChips),
        ])}
      />
    </Section>
  ));
}

function formatNumberGroup(numbers: readonly number[], { t }: Locale): string {
  if (numbers.length <= 2) return numbers.join(", ");
  const isMiddleColumn = getNumberCell(numbers[0]).x === MIDDLE_COLUMN_X;
  return t(isMiddleColumn ? "reference.middleColumn" : "reference.outerColumns", {
    range: `${numbers[0]}–${numbers.at(-1)}`,
  });
}

const styles = StyleSheet.create({
  halfWidth: { flexBasis: "45%" },
  fullWidth: { flexBasis: "100%" },
});
