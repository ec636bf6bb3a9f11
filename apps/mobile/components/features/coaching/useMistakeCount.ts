import { type GameId, listUnresolvedMistakes } from "@sixain/dealer-engine";
import { useAccessContext } from "@/stores/accessContext";
import { attemptsStore } from "@/stores/progressStore";

export function useMistakeCount(game: GameId): number {
  return listUnresolvedMistakes(attemptsStore.useData(), useAccessContext(game)).length;
}
