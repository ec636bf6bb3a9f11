import { listMergedPermissions } from "./support/androidPermissions";
import { COMMAND_TIMEOUT_MS } from "./support/appCommand";
import { type ResolvedConfig, resolveAppConfig } from "./support/resolvedConfig";

let config: ResolvedConfig;
let androidPermissions: string[];

beforeAll(async () => {
  config = await resolveAppConfig();
  androidPermissions = await listMergedPermissions(config.androidManifest);
}, COMMAND_TIMEOUT_MS);

describe("release identity", () => {
  it("has the same app id on both platforms", () => {
    expect(config.expoConfig).toMatchObject({
      ios: { bundleIdentifier: "app.sixain.trainer" },
      android: { package: "app.sixain.trainer" },
    });
  });

  it("has a three-part version", () => {
    expect(config.expoConfig.version).toMatch(/^\d+\.\d+\.\d+$/);
  });

  it("has a build number on both platforms", () => {
    expect(config.expoConfig).toMatchObject({
      ios: { buildNumber: expect.stringMatching(/^\d+$/) },
      android: { versionCode: expect.any(Number) },
    });
  });

  it("registers the sixain URL scheme", () => {
    expect(config.expoConfig.scheme).toBe("sixain");
  });
});

describe("iOS Info.plist", () => {
  it("declares no permission prompt, microphone included", () => {
    const keys = Object.keys(config.infoPlist);

    expect(keys.filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
  });

  it("declares no background mode, audio included", () => {
    expect(config.infoPlist).not.toHaveProperty("UIBackgroundModes");
  });

  it("includes AsyncStorage in device backups", () => {
    expect(config.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe("Android manifest merged with the libraries' manifests", () => {
  it.each([
    ["microphone", /RECORD_AUDIO|MICROPHONE/],
    ["background audio", /FOREGROUND_SERVICE/],
    ["storage", /EXTERNAL_STORAGE|READ_MEDIA/],
    ["overlay", /SYSTEM_ALERT_WINDOW/],
  ])("requests no %s permission", (_category, pattern) => {
    expect(androidPermissions.filter((permission) => pattern.test(permission))).toEqual([]);
  });

  it("requests only the network, sound and haptics permissions", () => {
    expect(androidPermissions).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.VIBRATE",
    ]);
  });
});
