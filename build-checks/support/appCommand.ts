import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

export const COMMAND_TIMEOUT_MS = 600_000;

const APP_DIRECTORY = path.join(__dirname, "../../apps/mobile");

/** Runs an installed `executable` in apps/mobile and returns stdout. Rejects on a non-zero exit. */
export async function runAppCommand(executable: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)("npx", ["--no", "--", executable, ...args], {
    cwd: APP_DIRECTORY,
    // Jest sets NODE_ENV to "test", which a release build never sees.
    env: { ...process.env, NODE_ENV: "production" },
    timeout: COMMAND_TIMEOUT_MS,
  });
  return stdout;
}
