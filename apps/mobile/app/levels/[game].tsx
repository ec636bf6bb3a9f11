import { gameIdSchema } from "@sixain/dealer-engine";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LevelSelectScreen } from "@/components/features/levels/LevelSelectScreen";
import { NotFoundScreen } from "@/components/features/root/FailureScreen";

export default function LevelSelectRoute(): ReactNode {
  const game = gameIdSchema.safeParse(useLocalSearchParams().game).data;
  return game ? <LevelSelectScreen game={game} /> : <NotFoundScreen />;
}
