import type { ExpoConfig } from "expo/config";
import type { AndroidManifest, InfoPlist } from "expo/config-plugins";
import { runAppCommand } from "./appCommand";

export interface ResolvedConfig {
  expoConfig: ExpoConfig;
  infoPlist: InfoPlist;
  androidManifest: AndroidManifest;
}

/** Returns the app config and the native files that result from running every config plugin. */
export async function resolveAppConfig(): Promise<ResolvedConfig> {
  const stdout = await runAppCommand("expo", ["config", "--type", "introspect", "--json"]);
  const expoConfig = JSON.parse(stdout);
  const { ios, android } = expoConfig._internal.modResults;
  return { expoConfig, infoPlist: ios.infoPlist, androidManifest: android.manifest };
}
