import {
  type AccessContext,
  countRemainingFreeSeries,
  type GameId,
  isEntitlementActive,
} from "@sixain/dealer-engine";
import { useClock } from "./clockStore";
import { entitlementStore } from "./entitlementStore";
import { levelProgressStore, quotaStore } from "./progressStore";

export function getAccessContext(game: GameId, now: Date): AccessContext {
  return {
    game,
    levelProgress: levelProgressStore.getData(),
    isUnlimited: isEntitlementActive(entitlementStore.getData(), now),
    remainingFreeSeries: countRemainingFreeSeries(quotaStore.getData(), game, now),
  };
}

export function useIsUnlimited(): boolean {
  const entitlement = entitlementStore.useData();
  return useClock(({ now }) => isEntitlementActive(entitlement, now));
}

export function useAccessContext(game: GameId): AccessContext {
  const quota = quotaStore.useData();
  return {
    game,
    levelProgress: levelProgressStore.useData(),
    isUnlimited: useIsUnlimited(),
    remainingFreeSeries: useClock(({ now }) => countRemainingFreeSeries(quota, game, now)),
  };
}
