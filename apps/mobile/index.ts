import { generateExercises } from "@sixain/dealer-engine";
import random from "lodash/random";
import sample from "lodash/sample";
import sampleSize from "lodash/sampleSize";
import shuffle from "lodash/shuffle";
import { AccessibilityInfo } from "react-native";
import { unavailableBilling } from "@/billing/unavailableBilling";
import { registerApp } from "@/lib/registerApp";

const randomSource = { random, sample, sampleSize, shuffle };

registerApp({
  billing: unavailableBilling,
  generateExercises: (request) => generateExercises({ ...request, randomSource }),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
});
