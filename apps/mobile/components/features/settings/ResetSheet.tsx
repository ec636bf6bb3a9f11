import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/Button";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { useLocale } from "@/i18n/useLocale";
import { showNotice } from "@/lib/notices";
import { resetProgress } from "@/stores/progressStore";

export function ResetSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const [step, setStep] = useState<"first" | "second">("first");

  async function confirmReset(): Promise<void> {
    onClose();
    if (await resetProgress()) showNotice("success", t("reset.done"));
    else showNotice("error", t("reset.failed"));
  }

  // Cancel takes the position of the first confirmation, so a double tap erases nothing.
  return (
    <ModalSheet
      title={t(`reset.${step}.title`)}
      message={t(`reset.${step}.message`)}
      onDismiss={onClose}
    >
      {step === "first" && (
        <Button
          label={t("reset.first.confirm")}
          variant="destructive"
          onPress={() => setStep("second")}
        />
      )}
      <Button label={t("common.cancel")} variant="outline" onPress={onClose} />
      {step === "second" && (
        <Button
          label={t("reset.second.confirm")}
          variant="destructive"
          icon="trash"
          onPress={confirmReset}
        />
      )}
    </ModalSheet>
  );
}
