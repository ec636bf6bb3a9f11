import type { BoxAnswer } from "@sixain/dealer-engine";
import { useRef, useState } from "react";
import type { StoreApi } from "zustand";
import { useAmountTextStore } from "@/components/features/exercise/AmountEntry";

interface BoxAnswers {
  answers: readonly (BoxAnswer | null)[];
  activeIndex: number;
  /** The text typed for the active box. */
  textStore: StoreApi<string>;
  selectBox: (boxIndex: number) => void;
  answerActiveBox: (answer: BoxAnswer) => void;
}

/** Collects one answer per box, and calls `onComplete` when the last is entered. */
export function useBoxAnswers(
  boxCount: number,
  onComplete: (answers: BoxAnswer[]) => void,
): BoxAnswers {
  const [answers, setAnswers] = useState<readonly (BoxAnswer | null)[]>(Array(boxCount).fill(null));
  const [activeIndex, setActiveIndex] = useState(0);
  const textStore = useAmountTextStore();
  const draftTexts = useRef<string[]>([]);

  function selectBox(boxIndex: number): void {
    draftTexts.current[activeIndex] = textStore.getState();
    textStore.setState(draftTexts.current[boxIndex] ?? "");
    setActiveIndex(boxIndex);
  }

  function answerActiveBox(answer: BoxAnswer): void {
    const nextAnswers = answers.map((previous, boxIndex) =>
      boxIndex === activeIndex ? answer : previous,
    );
    setAnswers(nextAnswers);
    textStore.setState("");
    if (nextAnswers.every((boxAnswer) => boxAnswer !== null)) {
      onComplete(nextAnswers);
    } else {
      const laterIndex = nextAnswers.indexOf(null, activeIndex);
      selectBox(laterIndex === -1 ? nextAnswers.indexOf(null) : laterIndex);
    }
  }

  return { answers, activeIndex, textStore, selectBox, answerActiveBox };
}
