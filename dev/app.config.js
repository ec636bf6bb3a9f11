const { readFileSync } = require("node:fs");

function rebaseAssetPath(_key, value) {
  return typeof value === "string"
    ? value.replace(/^\.\/assets\//, "../apps/mobile/assets/")
    : value;
}

const appJson = readFileSync(require.resolve("@sixain/mobile/app.json"), "utf8");
const appConfig = JSON.parse(appJson, rebaseAssetPath).expo;

// A separate name, scheme and ids let a development build install beside the release.
module.exports = {
  ...appConfig,
  name: `${appConfig.name} Dev`,
  slug: `${appConfig.slug}-dev`,
  scheme: `${appConfig.scheme}-dev`,
  platforms: [...appConfig.platforms, "web"],
  ios: { ...appConfig.ios, bundleIdentifier: `${appConfig.ios.bundleIdentifier}.dev` },
  android: { ...appConfig.android, package: `${appConfig.android.package}.dev` },
  web: {
    name: appConfig.name,
    output: "single",
    // Expo resolves a relative favicon path against the working directory.
    favicon: require.resolve("@sixain/mobile/assets/images/favicon.png"),
    themeColor: appConfig.backgroundColor,
  },
};
