import "@expo/metro-runtime";
import { generateExercises } from "@sixain/dealer-engine";
import { createSeededRandomSource } from "@sixain/dealer-engine/testing";
import { AccessibilityInfo, Platform } from "react-native";
import { registerApp } from "@/lib/registerApp";
import { FakeBilling } from "./billing.fake";
import { DevRoot } from "./DevRoot";
import { readLaunchOptions } from "./launchOptions";

const options = readLaunchOptions();
const randomSource = createSeededRandomSource(options.seed);
const billing = new FakeBilling();
billing.mode = options.billing;

/** react-native-web always reports a screen reader, so the preview reads the launch option. */
async function isScreenReaderEnabled(): Promise<boolean> {
  return Platform.OS === "web"
    ? options.screenReader === "on"
    : AccessibilityInfo.isScreenReaderEnabled();
}

registerApp(
  {
    billing,
    generateExercises: (request) => generateExercises({ ...request, randomSource }),
    isScreenReaderEnabled,
  },
  ({ children }) => (
    <DevRoot billing={billing} options={options}>
      {children}
    </DevRoot>
  ),
);
