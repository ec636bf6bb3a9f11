import NetInfo, { useNetInfo } from "@react-native-community/netinfo";
import { renderHook } from "@testing-library/react-native";
import { useIsOffline } from "./useIsOffline";

it("turns off NetInfo's reachability requests on import", () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [false, true],
  [true, false],
  [null, false],
])("for isConnected %p returns %p, whatever the reachability", (isConnected, expectedIsOffline) => {
  jest.mocked(useNetInfo).mockReturnValue({ isConnected, isInternetReachable: false });
  expect(renderHook(useIsOffline).result.current).toBe(expectedIsOffline);
});
