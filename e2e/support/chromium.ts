import which from "which";

/** `CHROMIUM_PATH` overrides the `chromium` executable on PATH. */
export function findChromiumExecutable(): string {
  return process.env.CHROMIUM_PATH ?? which.sync("chromium");
}
