import { createAudioPlayer } from "expo-audio";
import { notificationAsync } from "expo-haptics";
import { screen } from "expo-router/testing-library";
import { launchApp } from "../support/app";
import { pressControls } from "../support/controls";
import { advanceTime } from "../support/device";
import {
  completeSeries,
  launchDrill,
  startDrill,
  submitAmount,
  TRANSITION_MS,
} from "../support/drill";
import { TWO_CHIP_STRAIGHT_UP } from "../support/exercises";

const EXERCISES = [TWO_CHIP_STRAIGHT_UP];

/** The mock returns this one player for every sound. */
const player = createAudioPlayer();

it.each([
  [70, "success"],
  [72, "error"],
])("gives the answer %d one sound and one %s haptic", async (amount, expectedType) => {
  await launchDrill(EXERCISES);
  await submitAmount(amount);
  await advanceTime(TRANSITION_MS);
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([[expectedType]]);
});

it.each([
  { setting: "Sound", disabledOutput: player.play, enabledOutput: notificationAsync },
  { setting: "Haptics", disabledOutput: notificationAsync, enabledOutput: player.play },
])(
  "omits only that output with $setting off",
  async ({ setting, disabledOutput, enabledOutput }) => {
    await launchApp({ exercises: EXERCISES });
    await pressControls("Settings", setting, "Home");
    await startDrill("roulette");
    await completeSeries(EXERCISES);
    expect(disabledOutput).not.toHaveBeenCalled();
    expect(enabledOutput).toHaveBeenCalled();
  },
);

it.each([
  ["sound", player.play],
  ["haptic", notificationAsync],
])("completes a series when the %s fails", async (_, output) => {
  jest.mocked(output).mockImplementationOnce(() => {
    throw new Error("native call failed");
  });
  await launchDrill(EXERCISES);
  await completeSeries(EXERCISES);
  expect(output).toHaveBeenCalled();
  expect(screen).toHavePathname("/result");
});
