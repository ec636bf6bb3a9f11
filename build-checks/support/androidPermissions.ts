import { existsSync } from "node:fs";
import path from "node:path";
import { AndroidConfig, type AndroidManifest } from "expo/config-plugins";
import { runAppCommand } from "./appCommand";

interface AndroidProject {
  sourceDir: string;
}

interface ExpoModulesOutput {
  modules: { projects?: AndroidProject[] }[];
}

interface ReactNativeConfigOutput {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: AndroidProject } }>;
}

async function runAutolinking<Output>(command: string): Promise<Output> {
  const args = [command, "--platform", "android", "--json"];
  return JSON.parse(await runAppCommand("expo-modules-autolinking", args));
}

async function readLibraryManifests(): Promise<AndroidManifest[]> {
  const [{ modules }, { reactNativePath, dependencies }] = await Promise.all([
    runAutolinking<ExpoModulesOutput>("resolve"),
    runAutolinking<ReactNativeConfigOutput>("react-native-config"),
  ]);
  const projects = [
    { sourceDir: path.join(reactNativePath, "ReactAndroid") },
    ...modules.flatMap((expoModule) => expoModule.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  const manifestPaths = projects
    .map((project) => path.join(project.sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

/**
 * Merges the permissions of `appManifest` and of every autolinked library as Gradle does.
 * Maven dependencies are not in node_modules, so their manifests are not included.
 */
export async function listMergedPermissions(appManifest: AndroidManifest): Promise<string[]> {
  const manifests = [appManifest, ...(await readLibraryManifests())];
  const permissions = new Set(manifests.flatMap(AndroidConfig.Permissions.getPermissions));
  for (const { $: attributes } of appManifest.manifest["uses-permission"] ?? []) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
  }
  return [...permissions].sort();
}
