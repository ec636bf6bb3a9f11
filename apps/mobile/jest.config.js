function createProject(platform, options) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/tests/support/nativeMocks.ts",
      "<rootDir>/tests/support/setup.ts",
    ],
    // A global lookup is slow in Jest's sandbox, and React makes several for each element.
    sandboxInjectedGlobals: ["Array", "Error", "Math", "Object", "Reflect", "String", "Symbol"],
    ...options,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject("ios"),
    // The other tests reach no platform-specific code.
    createProject("android", {
      testPathIgnorePatterns: ["<rootDir>/(?!tests/(acceptance|screens)/)"],
    }),
  ],
};
