import type { Answer, CalculationHint, GradeResult, HintMethod } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import type { Definition } from "@/components/ui/DefinitionList";

export interface ExerciseViewProps<TGradeResult extends GradeResult> {
  exercise: TGradeResult["exercise"];
  /** `null` until the exercise is answered. */
  gradeResult: TGradeResult | null;
  onSubmit: (answer: Answer) => void;
}

/** The translated parts of a correction, which each kind builds from its grade result. */
export interface CorrectionContent {
  /** Names the exercise in the review list. */
  title: string;
  /** What the learner answered; `null` after a timeout. */
  answerText: string | null;
  expectedText: string;
  mistakeText: string | null;
  explanation: ReactNode;
  /** Whether `explanation` fills a compact screen at a font scale of 1. */
  isTall?: boolean;
  calculationHints?: readonly CalculationHint<HintMethod>[];
}

/** The translated parts of a level's introduction, which each game builds. */
export interface LevelIntroContent {
  example: ReactNode;
  /** The example's calculation or explanation, followed by `exampleResult` in the accent colour. */
  exampleText: string;
  exampleResult: string;
  rules: readonly Definition[];
}
