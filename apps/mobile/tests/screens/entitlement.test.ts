import { screen } from "expo-router/testing-library";
import { writeRecord } from "@/storage/recordStorage";
import { entitlementRecord, seriesRecord } from "@/storage/records";
import { launchApp } from "../support/app";
import { createBilling, createSubscribedBilling, FAKE_DELAY_MS } from "../support/billing";
import { getControl, pressControl, pressControls } from "../support/controls";
import {
  advanceTime,
  DAY_MS,
  MINUTE_MS,
  setWallClock,
  suspendAndResumeApp,
} from "../support/device";
import { completeSeries, startDrill } from "../support/drill";
import { TWO_CHIP_STRAIGHT_UP } from "../support/exercises";
import { readStoredData, storePassedLevels } from "../support/storedRecords";

const EXPIRES_AT = "2026-03-20T09:00:00.000Z";
const GRACE_PERIOD_END_MS = Date.parse(EXPIRES_AT) + 3 * DAY_MS;

describe("with a cached subscription", () => {
  beforeEach(() =>
    writeRecord(entitlementRecord, {
      active: true,
      productId: "unlimited_monthly",
      expiresAt: EXPIRES_AT,
      checkedAt: new Date().toISOString(),
    }),
  );

  it("stays active offline one minute before the grace period ends", async () => {
    setWallClock(GRACE_PERIOD_END_MS - MINUTE_MS);
    await launchApp({ billing: createBilling("offline") });
    expect(screen.getByText("Unlimited active")).toBeVisible();
  });

  it("is inactive offline one minute after the grace period ends", async () => {
    setWallClock(GRACE_PERIOD_END_MS + MINUTE_MS);
    await launchApp({ billing: createBilling("offline") });
    expect(getControl("Upgrade")).toBeVisible();
  });

  it("becomes inactive when the grace period ends while the app is open", async () => {
    setWallClock(GRACE_PERIOD_END_MS - MINUTE_MS);
    await launchApp({ billing: createBilling("offline") });
    await advanceTime(2 * MINUTE_MS);
    expect(getControl("Upgrade")).toBeVisible();
  });

  it("keeps the cache after a failed refresh", async () => {
    const cachedEntitlement = await readStoredData(entitlementRecord);
    await launchApp({ billing: createBilling("unavailable") });
    expect(screen.getByText("Unlimited active")).toBeVisible();
    expect(await readStoredData(entitlementRecord)).toEqual(cachedEntitlement);
  });

  it("locks level 3 and keeps its statistics when the store reports no subscription", async () => {
    await storePassedLevels("roulette", 3);
    await launchApp();
    await pressControl("Roulette");
    expect(getControl(/^Level 3,/)).toHaveAccessibleName(/Best 1,200.*needs Unlimited$/);

    await pressControls("Back", "Progress");
    expect(screen.getByLabelText("Level 3, Best 1,200, Accuracy 90%, Attempts 1")).toBeVisible();
  });
});

it("shows Home before a slow refresh completes", async () => {
  await launchApp({ billing: createSubscribedBilling("delay") });
  expect(getControl("Upgrade")).toBeVisible();

  await advanceTime(FAKE_DELAY_MS);
  expect(screen.getByText("Unlimited active")).toBeVisible();
});

it("refreshes on return to the foreground", async () => {
  const { billing } = await launchApp();
  billing.activateSubscription("unlimited_annual");
  await suspendAndResumeApp();
  expect(screen.getByText("Unlimited active")).toBeVisible();
});

it("lets a level 3 series finish when the subscription expires during it", async () => {
  const exercises = [TWO_CHIP_STRAIGHT_UP];
  const billing = createSubscribedBilling();
  await storePassedLevels("roulette", 2);
  await launchApp({ exercises, billing });
  await startDrill("roulette", 3);

  billing.expireSubscription();
  await suspendAndResumeApp();
  await pressControl("Resume");
  await completeSeries(exercises);

  expect(await readStoredData(seriesRecord)).toMatchObject([{ level: 3, status: "completed" }]);
});
