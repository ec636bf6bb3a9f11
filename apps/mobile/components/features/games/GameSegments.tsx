import { GAME_IDS, type GameId } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useLocale } from "@/i18n/useLocale";

export function GameSegments({
  game,
  onSelect,
}: {
  game: GameId;
  onSelect: (game: GameId) => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <SegmentedControl
      values={GAME_IDS}
      selectedValue={game}
      getLabel={(value) => t(`games.${value}.name`)}
      onSelect={onSelect}
    />
  );
}
