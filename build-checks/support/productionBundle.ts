import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { runAppCommand } from "./appCommand";

export const PLATFORMS = ["ios", "android"] as const;

type Platform = (typeof PLATFORMS)[number];

export interface BundledSource {
  /** Path from the repository root, with a leading slash. */
  filePath: string;
  content: string;
}

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

async function readSourceMap(outputDirectory: string, platform: Platform): Promise<SourceMap> {
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, "metadata.json"), "utf8"));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  return JSON.parse(await readFile(`${bundlePath}.map`, "utf8"));
}

/** Exports the app for `platform` and returns its source map's files from outside node_modules. */
export async function exportFirstPartySources(platform: Platform): Promise<BundledSource[]> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "sixain-export-"));
  try {
    await runAppCommand("expo", [
      "export",
      `--platform=${platform}`,
      `--output-dir=${outputDirectory}`,
      // The Hermes compiler has no Linux Arm binary.
      "--no-bytecode",
      "--source-maps",
    ]);
    const { sources, sourcesContent } = await readSourceMap(outputDirectory, platform);
    return sources
      .map((filePath, index) => ({ filePath, content: sourcesContent[index] }))
      .filter(({ filePath }) => !filePath.includes("/node_modules/"));
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
