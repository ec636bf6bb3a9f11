import { setImmediate as flushPromises } from "node:timers/promises";

/** The module keeps its players, so each test loads its own copy. */
function loadFeedback() {
  jest.resetModules();
  const { createAudioPlayer, setAudioModeAsync } = require("expo-audio");
  const { playFeedback } = require("./feedback");
  async function playCorrectSound() {
    playFeedback("correct");
    await flushPromises();
  }
  return { playCorrectSound, player: createAudioPlayer(), setAudioModeAsync };
}

it("sets an audio mode, once, that respects the silent switch and other apps' audio", async () => {
  const { playCorrectSound, setAudioModeAsync } = loadFeedback();
  await playCorrectSound();
  await playCorrectSound();
  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: false, interruptionMode: "mixWithOthers" }],
  ]);
});

it("rewinds the player for each sound", async () => {
  const { playCorrectSound, player } = loadFeedback();
  await playCorrectSound();
  await playCorrectSound();
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
});

it("skips only the current sound when setting the audio mode fails", async () => {
  const { playCorrectSound, player, setAudioModeAsync } = loadFeedback();
  setAudioModeAsync.mockRejectedValueOnce(new Error("audio session is busy"));
  await playCorrectSound();
  expect(player.play).not.toHaveBeenCalled();

  await playCorrectSound();
  expect(player.play).toHaveBeenCalledTimes(1);
});
