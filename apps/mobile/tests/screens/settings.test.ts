import { screen } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";
import de from "@/i18n/locales/de.json";
import en from "@/i18n/locales/en.json";
import { launchApp, relaunchApp } from "../support/app";
import { createBilling, createSubscribedBilling } from "../support/billing";
import { getControl, getHeading, pressControl, pressControls } from "../support/controls";
import { setSystemLanguage } from "../support/device";
import { getAmountDisplay, launchDrill } from "../support/drill";
import { CONVERSION } from "../support/exercises";
import { storePassedLevels, storeUsedQuota } from "../support/storedRecords";

describe("Reset progress", () => {
  const resetControls = ["Settings", "Reset progress", "Reset", "Erase progress"];

  beforeEach(() => storePassedLevels("roulette", 1));

  it("erases the progress after two confirmations", async () => {
    await launchApp();
    await pressControls(...resetControls);
    expect(screen.getByText("Progress reset")).toBeOnTheScreen();

    await relaunchApp();
    expect(getControl("Roulette")).toHaveTextContent(/Level 1/);
  });

  it("erases nothing when the second confirmation is cancelled", async () => {
    await launchApp();
    await pressControls("Settings", "Reset progress", "Reset", "Cancel", "Home");
    expect(getControl("Roulette")).toHaveTextContent(/Level 2/);
  });

  it("keeps the quota", async () => {
    await storeUsedQuota("roulette", 2);
    await launchApp();
    await pressControls(...resetControls);
    await relaunchApp();
    expect(getControl("Roulette")).toHaveTextContent(/1 of 3/);
  });

  it("keeps the entitlement", async () => {
    await launchApp({ billing: createSubscribedBilling() });
    await pressControls(...resetControls);
    await relaunchApp({ billing: createBilling("offline") });
    expect(screen.getByText("Unlimited active")).toBeVisible();
  });

  it("keeps the settings", async () => {
    await launchApp({ initialUrl: "/settings" });
    await pressControls("Sound", ...resetControls);
    await relaunchApp({ initialUrl: "/settings" });
    expect(getControl("Sound")).not.toBeChecked();
    expect(getControl("Haptics")).toBeChecked();
  });
});

describe("language", () => {
  it("is English for an unsupported system language", async () => {
    await setSystemLanguage("ja");
    await launchApp();
    expect(screen.getByText(en.home.upgradeTitle)).toBeVisible();
  });

  it("follows a change of the system language", async () => {
    await launchApp();
    await setSystemLanguage("de");
    expect(screen.getByText(de.home.upgradeTitle)).toBeVisible();
  });

  it("ignores the system language once a language is chosen", async () => {
    await launchApp();
    await pressControls("Settings", "Language", "English", "Home");
    await setSystemLanguage("de");
    expect(screen.getByText(en.home.upgradeTitle)).toBeVisible();
  });

  it("sets the keypad's decimal separator", async () => {
    await launchDrill([CONVERSION]);
    expect(getControl(en.keypad.decimalSeparator)).toHaveTextContent(".");

    await setSystemLanguage("de");
    await pressControls("4", "2", ",", "5");
    expect(getAmountDisplay()).toHaveTextContent(/^42,5/);

    await pressControl(de.keypad.submit);
    expect(getHeading(de.correction.correct)).toBeVisible();
  });
});

describe("Manage subscription", () => {
  it("opens the subscriptions page of the platform's store", async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await launchApp({ initialUrl: "/settings" });
    await pressControl("Manage subscription");
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: "https://apps.apple.com/account/subscriptions",
        android: "https://play.google.com/store/account/subscriptions",
      }),
    );
  });

  it("shows a notice when the store does not open", async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("no handler for the URL"));
    await launchApp({ initialUrl: "/settings" });
    await pressControl("Manage subscription");
    expect(screen.getByText(en.settings.storeLinkFailed)).toBeOnTheScreen();
  });
});
