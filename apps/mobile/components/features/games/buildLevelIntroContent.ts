import type { GameId, Level } from "@sixain/dealer-engine";
import { buildBlackjackIntro } from "@/components/features/blackjack/buildBlackjackIntro";
import type { LevelIntroContent } from "@/components/features/exercise/exerciseKind";
import { buildPokerIntro } from "@/components/features/poker/buildPokerIntro";
import { buildRouletteIntro } from "@/components/features/roulette/buildRouletteIntro";
import type { Locale } from "@/i18n/useLocale";

export function buildLevelIntroContent(
  game: GameId,
  level: Level,
  locale: Locale,
): LevelIntroContent {
  switch (game) {
    case "roulette":
      return buildRouletteIntro(level, locale);
    case "blackjack":
      return buildBlackjackIntro(level, locale);
    case "poker":
      return buildPokerIntro(level, locale);
  }
}
