import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import memoize from "lodash/memoize";
import { settingsStore } from "@/stores/settingsStore";

const FEEDBACK = {
  correct: {
    sound: require("@/assets/sounds/correct.wav"),
    haptic: NotificationFeedbackType.Success,
  },
  wrong: { sound: require("@/assets/sounds/wrong.wav"), haptic: NotificationFeedbackType.Error },
  complete: {
    sound: require("@/assets/sounds/complete.wav"),
    haptic: NotificationFeedbackType.Success,
  },
};
type FeedbackType = keyof typeof FEEDBACK;

let isAudioConfigured = false;

/** After a failure, the next call tries again. */
async function configureAudio(): Promise<void> {
  if (isAudioConfigured) return;
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });
  isAudioConfigured = true;
}

const getPlayer = memoize(
  (type: FeedbackType): AudioPlayer =>
    // Otherwise iOS reactivates its audio session on the JavaScript thread for every sound.
    createAudioPlayer(FEEDBACK[type].sound, { keepAudioSessionActive: true }),
);

async function playSound(type: FeedbackType): Promise<void> {
  if (!settingsStore.getData().sound) return;
  await configureAudio();
  const player = getPlayer(type);
  // A finished player stays at the end of its sound.
  await player.seekTo(0);
  player.play();
}

async function playHaptic(type: FeedbackType): Promise<void> {
  if (settingsStore.getData().haptics) await notificationAsync(FEEDBACK[type].haptic);
}

/** Discards failures, which must not interrupt a drill. */
export function playFeedback(type: FeedbackType): void {
  Promise.allSettled([playSound(type), playHaptic(type)]);
}
