import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { playSeries } from "./support/playSeries";

test("the app requests nothing beyond its own origin", async ({ app, page, baseURL }) => {
  const requestedOrigins = new Set();
  page.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));
  page.on("websocket", (socket) => requestedOrigins.add(new URL(socket.url()).origin));

  await app.launch();
  await app.buyUnlimited();
  await app.tapControl("Study");
  await app.tapControl("Back");
  await app.openGame("roulette");
  await app.startLevel(1);
  await playSeries(app);
  await app.tapControl("Home");
  await app.openTab("progress");
  await app.openTab("settings");
  await app.tapControl("Privacy");

  expect([...requestedOrigins]).toEqual([baseURL]);
});
