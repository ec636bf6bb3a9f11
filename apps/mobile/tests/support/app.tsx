import AsyncStorage from "@react-native-async-storage/async-storage";
import { type Exercise, type ExerciseGenerator, generateExercises } from "@sixain/dealer-engine";
import { createSeededRandomSource } from "@sixain/dealer-engine/testing";
import { getMockContext, renderRouter, screen } from "expo-router/testing-library";
import { i18n } from "@/i18n/i18n";
import { DEFAULT_LANGUAGE } from "@/i18n/languages";
import { DependenciesContext } from "@/lib/dependencies";
import { FakeBilling } from "./billing";
import { advanceTime, isScreenReaderEnabled, resetDevice } from "./device";
import { resetStores } from "./resettableStores";

export interface LaunchOptions {
  /** The content of every series. By default, the engine generates it from a fixed seed. */
  exercises?: Exercise[];
  billing?: FakeBilling;
  initialUrl?: string;
}

// Loads the routes before the first test, whose timeout a cold transform cache could exceed.
const routeContext = getMockContext("./app");
for (const routeKey of routeContext.keys()) routeContext(routeKey);

beforeEach(async () => {
  jest.clearAllMocks();
  resetDevice();
  await AsyncStorage.clear();
});

/** Renders the real routes. Only the stored records survive from an earlier launch. */
export async function launchApp({
  exercises,
  billing = new FakeBilling(),
  initialUrl,
}: LaunchOptions = {}) {
  resetStores();
  await i18n.changeLanguage(DEFAULT_LANGUAGE);

  const randomSource = createSeededRandomSource(1);
  const exerciseGenerator: ExerciseGenerator = (request) =>
    exercises ?? generateExercises({ ...request, randomSource });
  const dependencies = {
    billing,
    generateExercises: jest.fn(exerciseGenerator),
    isScreenReaderEnabled,
  };
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    ),
  });
  await advanceTime(0);
  return dependencies;
}

/** Kills the app, with its pending timers, and launches it at the same wall-clock time. */
export function relaunchApp(options?: LaunchOptions) {
  screen.unmount();
  jest.useFakeTimers({ now: Date.now() });
  return launchApp(options);
}
