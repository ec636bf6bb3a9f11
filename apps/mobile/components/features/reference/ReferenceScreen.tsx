import type { GameId } from "@sixain/dealer-engine";
import { type ComponentType, type ReactNode, useState } from "react";
import { GameSegments } from "@/components/features/games/GameSegments";
import { Screen } from "@/components/layout/Screen";
import { ScreenContent } from "@/components/layout/ScreenContent";
import { BackButton, ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/ui/AppText";
import { PillTabs } from "@/components/ui/PillTabs";
import { useLocale } from "@/i18n/useLocale";
import { HouseRulesPage, ThreeToTwoPage } from "./BlackjackPages";
import { PicturesPage } from "./PicturesPage";
import { HandRanksPage, TieBreaksPage } from "./PokerPages";
import { BetsPage, CompletesPage, TimesTablesPage } from "./RoulettePages";

const PAGES = {
  bets: BetsPage,
  timesTables: TimesTablesPage,
  pictures: PicturesPage,
  completes: CompletesPage,
  houseRules: HouseRulesPage,
  threeToTwo: ThreeToTwoPage,
  handRanks: HandRanksPage,
  tieBreaks: TieBreaksPage,
} satisfies Record<string, ComponentType>;
type PageId = keyof typeof PAGES;

const PAGE_IDS_BY_GAME: Record<GameId, readonly PageId[]> = {
  roulette: ["bets", "timesTables", "pictures", "completes"],
  blackjack: ["houseRules", "threeToTwo"],
  poker: ["handRanks", "tieBreaks"],
};

export function ReferenceScreen({ initialGame }: { initialGame: GameId }): ReactNode {
  const { t } = useLocale();
  const [game, setGame] = useState(initialGame);
  const [selectedPageId, setSelectedPageId] = useState<PageId | null>(null);
  const pageIds = PAGE_IDS_BY_GAME[game];
  const pageId = pageIds.find((id) => id === selectedPageId) ?? pageIds[0];
  const Page = PAGES[pageId];

  return (
    <Screen>
      <ScreenHeader title={t("reference.title")} leading={<BackButton />} />
      <ScreenContent>
        <GameSegments game={game} onSelect={setGame} />
        <PillTabs
          values={pageIds}
          selectedValue={pageId}
          getLabel={(id) => t(`reference.pages.${id}.title`)}
          onSelect={setSelectedPageId}
        />
        <AppText color="textMuted">{t(`reference.pages.${pageId}.summary`)}</AppText>
        <Page />
      </ScreenContent>
    </Screen>
  );
}
