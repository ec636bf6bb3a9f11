import { format } from "node:util";

jest.mock("zustand", () => ({
  ...jest.requireActual("zustand"),
  create: require("./resettableStores").createResettableStore,
}));

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
// The preset's version is a mock, which would record each of React's many calls.
performance.now = Date.now;

const loggedMessages: string[] = [];

for (const method of ["warn", "error"] as const) {
  console[method] = (...args) => loggedMessages.push(format(...args));
}

afterEach(() => {
  const messages = loggedMessages.splice(0);
  if (messages.length > 0) throw new Error(`unexpected console output:\n${messages.join("\n")}`);
});
