import type { Answer } from "@sixain/dealer-engine";
import { type ReactNode, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";
import { useLocale } from "@/i18n/useLocale";
import { AnswerKey, KeyRow } from "./AnswerKey";

interface SubmitKeyProps {
  /** The stores that `getAnswer` reads. */
  stores: readonly Pick<StoreApi<unknown>, "subscribe">[];
  /** Returns `null` while the answer is incomplete, which disables the key. */
  getAnswer: () => Answer | null;
  onSubmit: (answer: Answer) => void;
}

export function SubmitKey({ stores, getAnswer, onSubmit }: SubmitKeyProps): ReactNode {
  const { t } = useLocale();
  const isComplete = useSyncExternalStore(subscribeToStores, () => getAnswer() !== null);

  function subscribeToStores(listener: () => void): () => void {
    const unsubscribers = stores.map((store) => store.subscribe(listener));
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }

  function handlePress(): void {
    const answer = getAnswer();
    if (answer) onSubmit(answer);
  }

  return (
    <KeyRow>
      <AnswerKey
        label={t("keypad.submit")}
        tone={isComplete ? "primary" : "disabled"}
        aria-disabled={!isComplete}
        onPress={handlePress}
      />
    </KeyRow>
  );
}
