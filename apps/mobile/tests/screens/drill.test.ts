import { screen } from "expo-router/testing-library";
import difference from "lodash/difference";
import { MeasuredArea } from "@/components/features/table/MeasuredArea";
import { launchApp } from "../support/app";
import { getControl, getHeading, pressControl, pressControls } from "../support/controls";
import { advanceTime, MINUTE_MS, SECOND_MS } from "../support/device";
import {
  CORRECTION_MS,
  getAmountDisplay,
  launchDrill,
  pressLevel,
  queryCorrection,
  submitAmount,
  TRANSITION_MS,
  touchLayout,
  typeAmount,
  waitForAutoAdvance,
  waitForFirstExercise,
} from "../support/drill";
import {
  BLACKJACK_PAYOUT,
  BOARD_PLAYS_SHOWDOWN,
  CONVERSION,
  createStraightUp,
  SOFT_17_DEALER_HAND,
  SPLIT_PLACEMENT,
  THREE_BOX_TABLE,
  TWO_CHIP_STRAIGHT_UP,
} from "../support/exercises";

const EXERCISES = [TWO_CHIP_STRAIGHT_UP, createStraightUp(3)];

describe("answering", () => {
  it("waits for Start on the level introduction", async () => {
    await launchApp({ exercises: EXERCISES });
    await pressControl("Roulette");
    await pressLevel(1);
    await advanceTime(MINUTE_MS);
    await pressControl("Start");
    expect(screen.getByLabelText("20 seconds left")).toBeVisible();
  });

  it("ignores an empty submit", async () => {
    await launchDrill(EXERCISES);
    await pressControl("Submit");
    expect(queryCorrection()).toBeNull();
  });

  it("records one attempt for a double tap on Submit", async () => {
    await launchDrill(EXERCISES);
    await typeAmount(70);
    await pressControl("Submit", { tapCount: 2 });
    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 1 });
  });

  it("times out at the level's limit and shows the answer", async () => {
    await launchDrill(EXERCISES);
    await advanceTime(20 * SECOND_MS - 1);
    expect(queryCorrection()).toBeNull();

    await advanceTime(1);
    expect(queryCorrection()).toHaveTextContent(/Time’s up.*70 chips/);
  });

  it("submits the position on which a slide over the layout ends", async () => {
    await launchDrill([SPLIT_PLACEMENT]);
    await touchLayout({ kind: "straightUp", numbers: [1] }, SPLIT_PLACEMENT.position);
    await pressControl("Submit");
    expect(getHeading("Correct")).toBeVisible();
  });
});

describe("the correction", () => {
  beforeEach(async () => {
    await launchDrill(EXERCISES);
    await submitAmount(72);
  });

  it("advances after 1.5 s", async () => {
    await advanceTime(1499);
    expect(screen.getByLabelText("Exercise 1 of 2")).toBeVisible();

    await advanceTime(1);
    expect(screen.getByLabelText("Exercise 2 of 2")).toBeVisible();
  });

  it("advances at once on Next", async () => {
    await advanceTime(TRANSITION_MS);
    await pressControl("Next");
    expect(screen.getByLabelText("Exercise 2 of 2")).toBeVisible();
  });

  it("ignores a tap on Next while it slides in", async () => {
    await pressControl("Next");
    expect(queryCorrection()).toBeVisible();
  });

  it("stays after Keep open", async () => {
    await advanceTime(TRANSITION_MS);
    await pressControl("Keep open");
    await advanceTime(MINUTE_MS);
    expect(queryCorrection()).toHaveTextContent(/You counted the 2 staked chips too/);
  });

  it("disables input during the deal-in that follows it", async () => {
    await advanceTime(CORRECTION_MS + TRANSITION_MS - 1);
    await typeAmount(9);
    await advanceTime(1);
    await typeAmount(1);
    expect(getAmountDisplay()).toHaveAccessibleName("Your answer: 1, chips");
  });

  it("leaves the next exercise its full time limit after the deal-in", async () => {
    await waitForAutoAdvance();
    await advanceTime(20 * SECOND_MS - 1);
    expect(queryCorrection()).toBeNull();
  });
});

describe("practice", () => {
  beforeEach(async () => {
    await launchApp({ exercises: [createStraightUp(6)] });
    await pressControls("Roulette", "Practice");
    await pressLevel(1);
    await waitForFirstExercise();
  });

  it("has no timeout", async () => {
    await advanceTime(5 * MINUTE_MS);
    expect(getControl("Submit")).toBeVisible();
  });

  it("keeps the correction open, with its calculation hint", async () => {
    await submitAmount(210);
    await advanceTime(MINUTE_MS);
    expect(screen.getByText("35 × 6 = 70 × 3 = 210")).toBeVisible();
  });
});

describe("blackjack", () => {
  it("treats 0 then Pay as a push", async () => {
    await launchDrill([THREE_BOX_TABLE]);
    await submitAmount(10, "Pay");
    await submitAmount(0, "Pay");
    await pressControl("Lose");
    expect(getHeading("Correct")).toBeVisible();
  });

  it("replaces the answer of a reopened box", async () => {
    await launchDrill([THREE_BOX_TABLE]);
    await pressControls("Lose", "Push", /^Box 1:.*Lose$/);
    await submitAmount(10, "Pay");
    await pressControl("Lose");
    expect(getHeading("Correct")).toBeVisible();
  });

  it("grades a table as wrong when one box is wrong", async () => {
    await launchDrill([THREE_BOX_TABLE]);
    await pressControls("Lose", "Push", "Lose");
    expect(queryCorrection()).toHaveTextContent(/Wrong.*2 of 3 boxes right/);
  });

  it("waits for Stand when the dealer hand reaches 17", async () => {
    await launchDrill([SOFT_17_DEALER_HAND]);
    await pressControl("Draw");
    await advanceTime(TRANSITION_MS);
    expect(queryCorrection()).toBeNull();

    await pressControl("Stand");
    expect(getHeading("Correct")).toBeVisible();
  });
});

describe("rendering", () => {
  /** A render gives each element that it returns a new props object. */
  function listTableProps() {
    return screen
      .UNSAFE_getByType(MeasuredArea)
      .findAll(() => true)
      .map(({ props }) => props);
  }

  it.each([
    { exercise: TWO_CHIP_STRAIGHT_UP, key: "7" },
    { exercise: CONVERSION, key: "7" },
    { exercise: BLACKJACK_PAYOUT, key: "7" },
    { exercise: THREE_BOX_TABLE, key: "7" },
    { exercise: BOARD_PLAYS_SHOWDOWN, key: "Flush" },
  ])(
    "does not re-render the $exercise.kind table on a key press or a timer tick",
    async ({ exercise, key }) => {
      await launchDrill([exercise]);
      const initialProps = listTableProps();
      await pressControl(key);
      await advanceTime(2 * SECOND_MS);
      expect(difference(listTableProps(), initialProps).length).toBe(0);
    },
  );
});
