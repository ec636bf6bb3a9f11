import { PASS_ACCURACY, type SeriesRefusal, type SeriesRequest } from "@sixain/dealer-engine";
import { router, useNavigation } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { openPaywall } from "@/components/features/paywall/paywallReason";
import { useLocale } from "@/i18n/useLocale";
import { useDependencies } from "@/lib/dependencies";
import { hideNotice, showNotice } from "@/lib/notices";
import { startSeries } from "@/stores/seriesStore";
import { SkipAheadSheet, type SkipOffer } from "./SkipAheadSheet";

interface SeriesLauncher {
  /** Opens the drill, or shows why the series may not start. */
  launchSeries: (request: SeriesRequest) => void;
  /** The caller renders this. */
  skipAheadSheet: ReactNode;
}

export function useSeriesLauncher(
  navigationMethod: "navigate" | "replace" = "navigate",
): SeriesLauncher {
  const { t, formatPercent } = useLocale();
  const { generateExercises } = useDependencies();
  const navigation = useNavigation();
  const [skipOffer, setSkipOffer] = useState<SkipOffer | null>(null);
  const isStartingRef = useRef(false);

  async function launchSeries(request: SeriesRequest): Promise<void> {
    // The second tap of a double tap arrives while the series starts, or after the drill has focus.
    if (isStartingRef.current || !navigation.isFocused()) return;
    isStartingRef.current = true;
    setSkipOffer(null);
    hideNotice();
    const refusal = await startSeries(request, generateExercises).finally(() => {
      isStartingRef.current = false;
    });
    if (refusal) showRefusal(refusal, request);
    else router[navigationMethod]("/drill");
  }

  function showRefusal(refusal: SeriesRefusal, request: SeriesRequest): void {
    switch (refusal.status) {
      case "needsUnlimited":
        openPaywall({ reason: "level" });
        break;
      case "quotaUsed":
        openPaywall({ reason: "quota", game: request.game });
        break;
      case "noMistakes":
        showNotice("info", t("coaching.noMistakesTitle"));
        break;
      case "locked":
        if (refusal.canSkipToLevel && request.type === "level") {
          setSkipOffer({ request, suggestedLevel: refusal.suggestedLevel });
        } else {
          showNotice(
            "info",
            t("levelSelect.passFirst", {
              percent: formatPercent(PASS_ACCURACY),
              level: refusal.suggestedLevel,
            }),
          );
        }
        break;
    }
  }

  return {
    launchSeries,
    skipAheadSheet: skipOffer && (
      <SkipAheadSheet
        offer={skipOffer}
        onSelect={launchSeries}
        onDismiss={() => setSkipOffer(null)}
      />
    ),
  };
}
