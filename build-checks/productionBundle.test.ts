import { COMMAND_TIMEOUT_MS } from "./support/appCommand";
import { findNetworkApis } from "./support/networkApis";
import { type BundledSource, exportFirstPartySources, PLATFORMS } from "./support/productionBundle";

describe.each(PLATFORMS)("%s production bundle", (platform) => {
  let sources: BundledSource[];
  let filePaths: string[];

  beforeAll(async () => {
    sources = await exportFirstPartySources(platform);
    filePaths = sources.map((source) => source.filePath);
  }, COMMAND_TIMEOUT_MS);

  it.each([
    ["the production entry", "/apps/mobile/index.ts"],
    ["the root layout", "/apps/mobile/app/_layout.tsx"],
    ["the engine", "/packages/dealer-engine/src/index.ts"],
  ])("includes %s", (_description, expectedPath) => {
    expect(filePaths).toContain(expectedPath);
  });

  it.each([
    ["file of dev/", /^\/dev\//],
    ["file of the engine's testing/", /^\/packages\/dealer-engine\/testing\//],
    ["file of a tests directory", /\/(tests|__tests__|e2e)\//],
    ["test or fake module", /\.(test|fake)\.tsx?$/],
  ])("includes no %s", (_description, pattern) => {
    expect(filePaths.filter((filePath) => pattern.test(filePath))).toEqual([]);
  });

  it("references no network API in first-party code", () => {
    const references = sources
      .filter(({ filePath }) => /\.[jt]sx?$/.test(filePath))
      .flatMap(({ filePath, content }) =>
        findNetworkApis(filePath, content).map((apiName) => `${filePath}: ${apiName}`),
      );

    expect(references).toEqual([]);
  });
});
