import AsyncStorage from "@react-native-async-storage/async-storage";
import { useNetInfo } from "@react-native-community/netinfo";
import { screen } from "expo-router/testing-library";
import en from "@/i18n/locales/en.json";
import { levelProgressRecord } from "@/storage/records";
import { launchApp } from "../support/app";
import { getControl, getHeading, pressControl, pressControls } from "../support/controls";
import { advanceTime, listAnnouncements, MINUTE_MS, openDeepLink } from "../support/device";
import { completeSeries, launchDrill } from "../support/drill";
import { TWO_CHIP_STRAIGHT_UP } from "../support/exercises";

const EXERCISES = [TWO_CHIP_STRAIGHT_UP];

describe("storage", () => {
  function failNextWrite() {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk is full"));
  }

  it("shows and announces a notice when a save fails", async () => {
    await launchApp({ initialUrl: "/settings" });
    failNextWrite();
    await pressControl("Sound");
    expect(screen.getByText(en.storage.writeFailed)).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([en.storage.writeFailed]);
  });

  it("keeps a result in memory when its save fails", async () => {
    await launchDrill(EXERCISES);
    failNextWrite();
    await completeSeries(EXERCISES);
    await pressControl("Home");
    expect(getControl("Roulette")).toHaveTextContent(/Level 2/);
  });

  it("does not replace the save-failed notice with the unlock notice", async () => {
    await launchDrill(EXERCISES);
    failNextWrite();
    await completeSeries(EXERCISES);
    expect(screen.getByText(en.storage.writeFailed)).toBeOnTheScreen();
  });

  it("shows an error notice when a reset write fails", async () => {
    await launchApp({ initialUrl: "/settings" });
    failNextWrite();
    await pressControls("Reset progress", "Reset", "Erase progress");
    expect(listAnnouncements()).toContain(en.reset.failed);
  });

  it("opens Home with a notice when a record is corrupt", async () => {
    await AsyncStorage.setItem(levelProgressRecord.key, "{");
    await launchApp();
    expect(getHeading("Sixain")).toBeVisible();
    expect(screen.getByText(en.storage.corrupt)).toBeOnTheScreen();
  });
});

describe("the error boundary", () => {
  /** React logs each error that a boundary catches. */
  let consoleError: jest.SpyInstance;
  beforeEach(() => {
    consoleError = jest.spyOn(console, "error").mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  async function crashDrill() {
    await launchDrill([{ ...TWO_CHIP_STRAIGHT_UP, winningNumber: 99 }]);
    expect(getHeading("Something went wrong")).toBeVisible();
  }

  it("leads from a crashed drill to Home", async () => {
    await crashDrill();
    await pressControl("Back to Home");
    expect(getHeading("Sixain")).toBeVisible();
    expect(screen).toHavePathname("/");
  });

  it("does not let the crashed series time out and use the quota", async () => {
    await crashDrill();
    await advanceTime(MINUTE_MS);
    await pressControls("Back to Home", "Roulette");
    expect(screen.getByText("3 of 3 free today")).toBeVisible();
  });

  describe("with a Paywall that crashes on its first render", () => {
    beforeEach(() => {
      jest.mocked(useNetInfo).mockImplementation(() => {
        throw new Error("native module is missing");
      });
    });

    it("leads to Home when a link to it launched the app", async () => {
      await launchApp({ initialUrl: "/paywall" });
      await pressControl("Back to Home");
      expect(getHeading("Sixain")).toBeVisible();
    });

    it("leads to Home when a link to it arrived later", async () => {
      await launchApp();
      await openDeepLink("/paywall");
      await pressControl("Back to Home");
      expect(getHeading("Sixain")).toBeVisible();
    });
  });
});
