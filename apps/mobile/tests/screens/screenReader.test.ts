import { fireEventAsync, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { getControl, getHeading, pressControl } from "../support/controls";
import {
  advanceTime,
  enableScreenReader,
  listAnnouncements,
  MINUTE_MS,
  SECOND_MS,
} from "../support/device";
import { CORRECTION_MS, launchDrill } from "../support/drill";
import {
  CONVERSION,
  SOFT_17_DEALER_HAND,
  SPLIT_PLACEMENT,
  THREE_BOX_TABLE,
  TWO_CHIP_STRAIGHT_UP,
} from "../support/exercises";

/** Activates each key with the event that the platform's screen reader sends. */
async function activateKeys(...names: string[]) {
  for (const name of names) {
    if (Platform.OS === "ios") await fireEventAsync(getControl(name), "accessibilityTap");
    else
      await fireEventAsync(getControl(name), "accessibilityAction", {
        nativeEvent: { actionName: "activate" },
      });
  }
}

describe("with a screen reader on at launch", () => {
  beforeEach(async () => {
    await enableScreenReader();
  });

  it("places a bet with the row and position pickers", async () => {
    await launchDrill([SPLIT_PLACEMENT]);
    await activateKeys("Row 5", "split 14 / 17", "Submit");
    expect(getHeading("Correct")).toBeVisible();
  });

  it("keeps the correction open until Next", async () => {
    await launchDrill([TWO_CHIP_STRAIGHT_UP, CONVERSION]);
    await activateKeys("7", "Submit");
    await advanceTime(MINUTE_MS);
    expect(screen.getByLabelText("Exercise 1 of 2")).toBeVisible();

    await pressControl("Next");
    expect(screen.getByLabelText("Exercise 2 of 2")).toBeVisible();
  });

  it.each([
    ["70", "Correct. Answer: 70"],
    ["72", "Wrong. Answer: 70. You counted the 2 staked chips too."],
  ])("announces the grade of %s once", async (amount, expectedAnnouncement) => {
    await launchDrill([TWO_CHIP_STRAIGHT_UP]);
    await activateKeys(...amount, "Submit");
    await advanceTime(CORRECTION_MS);
    expect(listAnnouncements()).toEqual([expectedAnnouncement]);
  });

  it("announces a timeout", async () => {
    await launchDrill([TWO_CHIP_STRAIGHT_UP]);
    await advanceTime(20 * SECOND_MS);
    expect(listAnnouncements()).toEqual(["Time’s up. Answer: 70"]);
  });

  it("announces the next blackjack box", async () => {
    await launchDrill([THREE_BOX_TABLE]);
    await activateKeys("Lose");
    expect(listAnnouncements().at(-1)).toBe("Box 2: king of hearts, eight of diamonds, stake €20");
  });

  it("announces the dealer hand after a draw", async () => {
    await launchDrill([SOFT_17_DEALER_HAND]);
    await activateKeys("Draw");
    expect(listAnnouncements().at(-1)).toBe("ace of hearts, two of clubs, four of diamonds");
  });
});

it("replaces the layout with the pickers when a screen reader starts during a drill", async () => {
  await launchDrill([SPLIT_PLACEMENT]);
  await enableScreenReader();
  expect(screen.queryByLabelText("Roulette layout")).toBeNull();
  expect(getControl("Row 5")).toBeOnTheScreen();
});
