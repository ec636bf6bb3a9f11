import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { loadLaunchRecords } from "@/stores/launch";
import { fontFamilies } from "@/theme/theme";

const FONTS = {
  [fontFamilies.regular]: require("@/assets/fonts/LeagueSpartan-Regular.ttf"),
  [fontFamilies.bold]: require("@/assets/fonts/LeagueSpartan-Bold.ttf"),
  ...Ionicons.font,
};

/** Loads the fonts and the launch records. Returns whether the first screen can render. */
export function useLaunch(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [areRecordsLoaded, setAreRecordsLoaded] = useState(false);

  useEffect(() => {
    loadLaunchRecords().then(() => setAreRecordsLoaded(true));
  }, []);

  if (fontError) throw fontError;
  return areFontsLoaded && areRecordsLoaded;
}
