import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { useLocale } from "@/i18n/useLocale";
import { useIsUnlimited } from "@/stores/accessContext";
import { quitSeries } from "@/stores/seriesStore";

export function QuitSheet({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useLocale();
  const message = useIsUnlimited() ? t("drill.quitMessage") : t("drill.quitMessageFree");
  return (
    <ModalSheet title={t("drill.quitTitle")} message={message} onDismiss={onCancel}>
      <Button label={t("drill.quitCancel")} onPress={onCancel} />
      <Button label={t("drill.quitConfirm")} variant="destructive" onPress={quitSeries} />
    </ModalSheet>
  );
}
