import NetInfo, { useNetInfo } from "@react-native-community/netinfo";

// By default NetInfo polls a Google URL on iOS. This must run before its first subscription.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown connection state counts as online. */
export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
