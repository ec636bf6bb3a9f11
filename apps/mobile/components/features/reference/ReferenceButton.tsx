import type { GameId } from "@sixain/dealer-engine";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { useLocale } from "@/i18n/useLocale";

export function ReferenceButton({ game }: { game?: GameId }): ReactNode {
  const { t } = useLocale();
  return (
    <IconButton
      icon="book-outline"
      label={t("reference.title")}
      onPress={() => router.navigate({ pathname: "/reference", params: { game } })}
    />
  );
}
