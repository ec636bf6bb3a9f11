import type { Answer } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { useLocale } from "@/i18n/useLocale";
import { AnswerKey, KeyRow } from "./AnswerKey";

interface SubmitKeyProps {
  /** `null` while the answer is incomplete, which disables the key. */
  answer: Answer | null;
  onSubmit: (answer: Answer) => void;
}

export function SubmitKey({ answer, onSubmit }: SubmitKeyProps): ReactNode {
  const { t } = useLocale();
  return (
    <KeyRow>
      <AnswerKey
        label={t("keypad.submit")}
        tone={answer ? "primary" : "disabled"}
        aria-disabled={!answer}
        onPress={() => answer && onSubmit(answer)}
      />
    </KeyRow>
  );
}
