import {
  type Answer,
  type BetPosition,
  type Exercise,
  GAME_IDS,
  type GameId,
  getPositionPoint,
  gradeAnswer,
} from "@sixain/dealer-engine";
import { act, fireEventAsync, screen } from "expo-router/testing-library";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { convertToViewPoint, createFullFrame } from "@/components/features/roulette/layoutFrame";
import en from "@/i18n/locales/en.json";
import { type LaunchOptions, launchApp } from "./app";
import { findGesture, pressControl, pressControls } from "./controls";
import { advanceTime } from "./device";

/** The duration for which input is disabled after each change of view. */
export const TRANSITION_MS = 250;
export const CORRECTION_MS = 1500;

const LAYOUT_AREA = { width: 360, height: 420 };

export function pressLevel(level: number) {
  return pressControl(new RegExp(`^Level ${level},`));
}

/** Dismisses the level's introduction, if shown, and waits until the exercise accepts input. */
export async function waitForFirstExercise() {
  if (screen.queryByText(en.intro.overline)) await pressControl(en.intro.start);
  await advanceTime(TRANSITION_MS);
}

/** Starts from Home. */
export async function startDrill(game: GameId, level = 1) {
  await pressControl(en.games[game].name);
  await pressLevel(level);
  await waitForFirstExercise();
}

/** Launches the app and starts a level 1 series that consists of `exercises`. */
export async function launchDrill(exercises: Exercise[], options?: LaunchOptions) {
  const dependencies = await launchApp({ exercises, ...options });
  await startDrill(GAME_IDS.find((game) => exercises[0].kind.startsWith(game)));
  return dependencies;
}

export function typeAmount(amount: string | number) {
  return pressControls(...[...String(amount)].map((key) => (key === "." ? "Decimal point" : key)));
}

export async function submitAmount(amount: string | number, submitLabel = "Submit") {
  await typeAmount(amount);
  await pressControl(submitLabel);
}

/** Touches the layout at the first of `positions`, and slides through the others. */
export async function touchLayout(...positions: BetPosition[]) {
  const layout = screen.getByLabelText("Roulette layout");
  await fireEventAsync(layout, "layout", { nativeEvent: { layout: LAYOUT_AREA } });
  const frame = createFullFrame(LAYOUT_AREA);
  const points = positions.map((position) => convertToViewPoint(getPositionPoint(position), frame));
  await act(async () => fireGestureHandler(findGesture(layout), points));
}

async function enterAnswer(answer: Answer) {
  switch (answer.kind) {
    case "roulettePayout":
      return submitAmount(answer.payoutChips);
    case "rouletteConversion":
      return submitAmount(answer.amountCents / 100);
    case "roulettePlacement":
      await touchLayout(answer.position);
      return pressControl("Submit");
    case "blackjackPayout":
      return submitAmount(answer.amountCents / 100, "Pay");
    case "blackjackDealerHand":
      for (const action of answer.actions) {
        await pressControl(en.blackjack.actions[action]);
        if (action === "draw") await advanceTime(TRANSITION_MS);
      }
      return;
    case "blackjackTable":
      for (const settlement of answer.settlements) {
        if (settlement.action === "pay") await typeAmount(settlement.amountCents / 100);
        await pressControl(en.blackjack.actions[settlement.action]);
      }
      return;
    case "pokerShowdown":
      return pressControls(
        ...answer.selectedSeatIndexes.map((seatIndex) => new RegExp(`^Seat ${seatIndex + 1}:`)),
        en.poker.ranks[answer.rank],
        "Submit",
      );
  }
}

export function answerCorrectly(exercise: Exercise) {
  return enterAnswer(gradeAnswer(exercise, null).expectedAnswer);
}

/** Waits until the next exercise, or Series Result, accepts input. */
export async function waitForAutoAdvance() {
  await advanceTime(CORRECTION_MS);
  await advanceTime(TRANSITION_MS);
}

export async function completeSeries(exercises: Exercise[]) {
  for (const exercise of exercises) {
    await answerCorrectly(exercise);
    await waitForAutoAdvance();
  }
}

export function getAmountDisplay() {
  return screen.getByRole("status");
}

export function queryCorrection() {
  return screen.queryByLabelText("Correction");
}
