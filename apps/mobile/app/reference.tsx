import { gameIdSchema } from "@sixain/dealer-engine";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReferenceScreen } from "@/components/features/reference/ReferenceScreen";

export default function ReferenceRoute(): ReactNode {
  return (
    <ReferenceScreen
      initialGame={gameIdSchema.catch("roulette").parse(useLocalSearchParams().game)}
    />
  );
}
