import { createSeededRandomSource } from "@sixain/dealer-engine/testing";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { readRecord } from "@/storage/recordStorage";
import { entitlementRecord, levelProgressRecord } from "@/storage/records";
import { clearSeries } from "@/stores/seriesStore";
import type { FakeBilling } from "./billing.fake";
import { DevMenu } from "./DevMenu";
import type { LaunchOptions } from "./launchOptions";
import { PreviewFrame } from "./PreviewFrame";
import { writeSampleHistory } from "./sampleHistory";

const MENU_HISTORY_SERIES_COUNT = 30;

interface DevRootProps {
  billing: FakeBilling;
  options: LaunchOptions;
}

/** Starts the fake from the cached entitlement. `history` applies only while progress is empty. */
async function prepareLaunch({ billing, options }: DevRootProps): Promise<void> {
  const { data: cachedEntitlement } = await readRecord(entitlementRecord);
  if (cachedEntitlement) billing.entitlement = cachedEntitlement;

  if (options.history === 0) return;
  const { data: levelProgress } = await readRecord(levelProgressRecord);
  if (levelProgress.length === 0)
    await writeSampleHistory(options.history, createSeededRandomSource(options.seed));
}

/** Mounts the app once storage is prepared. */
export function DevRoot({
  billing,
  options,
  children,
}: PropsWithChildren<DevRootProps>): ReactNode {
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => {
    prepareLaunch({ billing, options }).then(() => setIsPrepared(true));
  }, [billing, options]);

  async function reloadWithHistory(): Promise<void> {
    setIsPrepared(false);
    clearSeries();
    await writeSampleHistory(MENU_HISTORY_SERIES_COUNT, createSeededRandomSource(options.seed));
    setIsPrepared(true);
  }

  return (
    <PreviewFrame>
      <SafeAreaProvider>
        {isPrepared && children}
        {isPrepared && options.menu === "on" && (
          <DevMenu billing={billing} onLoadHistory={reloadWithHistory} />
        )}
      </SafeAreaProvider>
    </PreviewFrame>
  );
}
