import { defineConfig } from "@playwright/test";
import { findChromiumExecutable } from "./support/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const previewDirectory = process.env.PREVIEW_DIRECTORY ?? "../dev/dist";

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.screenshots.ts" },
  ],
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromiumExecutable() },
  },
  webServer: {
    command: `npx sirv ${previewDirectory} --single --quiet --host 127.0.0.1 --port ${port}`,
    port,
  },
});
