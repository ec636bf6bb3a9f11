import type { BoxAnswer } from "@sixain/dealer-engine";
import { useRef } from "react";
import { type StoreApi, useStore } from "zustand";
import { useLatestCallback } from "@/lib/useLatestCallback";
import { useLocalStore } from "@/lib/useLocalStore";

interface EntryState {
  answers: readonly (BoxAnswer | null)[];
  activeIndex: number;
}

interface BoxAnswers extends EntryState {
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
  const entryStore = useLocalStore<EntryState>({
    answers: Array(boxCount).fill(null),
    activeIndex: 0,
  });
  const textStore = useLocalStore("");
  const draftTexts = useRef<string[]>([]);

  const selectBox = useLatestCallback((boxIndex: number) => {
    draftTexts.current[entryStore.getState().activeIndex] = textStore.getState();
    textStore.setState(draftTexts.current[boxIndex] ?? "");
    entryStore.setState({ activeIndex: boxIndex });
  });

  const answerActiveBox = useLatestCallback((answer: BoxAnswer) => {
    const { answers: previousAnswers, activeIndex } = entryStore.getState();
    const answers = previousAnswers.map((previous, boxIndex) =>
      boxIndex === activeIndex ? answer : previous,
    );
    entryStore.setState({ answers });
    textStore.setState("");
    if (answers.every((boxAnswer) => boxAnswer !== null)) {
      onComplete(answers);
    } else {
      const laterIndex = answers.indexOf(null, activeIndex);
      selectBox(laterIndex === -1 ? answers.indexOf(null) : laterIndex);
    }
  });

  return { ...useStore(entryStore), textStore, selectBox, answerActiveBox };
}
