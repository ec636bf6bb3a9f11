import { findNetworkApis } from "./networkApis";

describe("findNetworkApis", () => {
  it.each([
    ["fetch", "fetch(url)"],
    ["fetch", "globalThis.fetch(url)"],
    ["fetch", "fetch.call(null, url)"],
    ["fetch", 'import { fetch as request } from "expo/fetch"'],
    ["fetch", "<Button onPress={() => fetch(url)} />"],
    ["XMLHttpRequest", "new XMLHttpRequest()"],
    ["WebSocket", "new WebSocket(url)"],
  ])("finds %s in %s", (expectedName, content) => {
    expect(findNetworkApis("source.tsx", content)).toEqual([expectedName]);
  });

  it.each([
    ["a method of another object", "NetInfo.fetch()"],
    ["a comment", "// fetch(url)"],
    ["a string", 'const label = "fetch(url)"'],
  ])("ignores %s", (_description, content) => {
    expect(findNetworkApis("source.tsx", content)).toEqual([]);
  });
});
