import { type GradeResult, narrowByKind } from "@sixain/dealer-engine";
import { memo, type ReactNode } from "react";
import { BlackjackDealerHandView } from "@/components/features/blackjack/BlackjackDealerHandView";
import { BlackjackPayoutView } from "@/components/features/blackjack/BlackjackPayoutView";
import { BlackjackTableView } from "@/components/features/blackjack/BlackjackTableView";
import type { ExerciseViewProps } from "@/components/features/exercise/exerciseKind";
import { PokerShowdownView } from "@/components/features/poker/PokerShowdownView";
import { RouletteConversionView } from "@/components/features/roulette/RouletteConversionView";
import { RoulettePayoutView } from "@/components/features/roulette/RoulettePayoutView";
import { RoulettePlacementView } from "@/components/features/roulette/RoulettePlacementView";

export const ExerciseView = memo(function ExerciseView({
  exercise,
  gradeResult,
  onSubmit,
}: ExerciseViewProps<GradeResult>): ReactNode {
  switch (exercise.kind) {
    case "roulettePayout":
      return (
        <RoulettePayoutView
          exercise={exercise}
          gradeResult={narrowByKind(gradeResult, exercise.kind)}
          onSubmit={onSubmit}
        />
      );
    case "rouletteConversion":
      return (
        <RouletteConversionView
          exercise={exercise}
          gradeResult={narrowByKind(gradeResult, exercise.kind)}
          onSubmit={onSubmit}
        />
      );
    case "roulettePlacement":
      return (
        <RoulettePlacementView
          exercise={exercise}
          gradeResult={narrowByKind(gradeResult, exercise.kind)}
          onSubmit={onSubmit}
        />
      );
    case "blackjackTable":
      return (
        <BlackjackTableView
          exercise={exercise}
          gradeResult={narrowByKind(gradeResult, exercise.kind)}
          onSubmit={onSubmit}
        />
      );
    case "blackjackPayout":
      return (
        <BlackjackPayoutView
          exercise={exercise}
          gradeResult={narrowByKind(gradeResult, exercise.kind)}
          onSubmit={onSubmit}
        />
      );
    case "blackjackDealerHand":
      return (
        <BlackjackDealerHandView
          exercise={exercise}
          gradeResult={narrowByKind(gradeResult, exercise.kind)}
          onSubmit={onSubmit}
        />
      );
    case "pokerShowdown":
      return (
        <PokerShowdownView
          exercise={exercise}
          gradeResult={narrowByKind(gradeResult, exercise.kind)}
          onSubmit={onSubmit}
        />
      );
  }
});
