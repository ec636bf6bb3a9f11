import { type Level, PASS_ACCURACY, type SeriesRequest } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { useLocale } from "@/i18n/useLocale";

export interface SkipOffer {
  request: Extract<SeriesRequest, { type: "level" }>;
  suggestedLevel: Level;
}

interface SkipAheadSheetProps {
  offer: SkipOffer;
  onSelect: (request: SeriesRequest) => void;
  onDismiss: () => void;
}

export function SkipAheadSheet({
  offer: { request, suggestedLevel },
  onSelect,
  onDismiss,
}: SkipAheadSheetProps): ReactNode {
  const { t, formatPercent } = useLocale();
  return (
    <ModalSheet
      title={t("skipAhead.title", { level: request.level })}
      message={t("skipAhead.message", {
        level: suggestedLevel,
        percent: formatPercent(PASS_ACCURACY),
      })}
      onDismiss={onDismiss}
    >
      <Button
        label={t("skipAhead.playLevel", { level: suggestedLevel })}
        onPress={() => onSelect({ ...request, level: suggestedLevel })}
      />
      <Button
        label={t("skipAhead.skip")}
        variant="outline"
        onPress={() => onSelect({ ...request, isSkipConfirmed: true })}
      />
    </ModalSheet>
  );
}
