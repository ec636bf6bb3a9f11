import { EventEmitter } from "node:events";
import { useNetInfo } from "@react-native-community/netinfo";
import { useLocales } from "expo-localization";
import { act, screen } from "expo-router/testing-library";
import { AccessibilityInfo, AppState, type AppStateStatus, BackHandler, Modal } from "react-native";
import { createStore, useStore } from "zustand";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The local date on which every test starts, at noon. */
export const START_DATE = "2026-03-10";

const systemEvents = new EventEmitter();
const deviceStore = createStore(() => ({
  isConnected: true as boolean | null,
  languageCode: "en",
  isScreenReaderEnabled: false,
}));

function addSystemListener(eventName, listener) {
  systemEvents.on(eventName, listener);
  return { remove: () => systemEvents.off(eventName, listener) };
}

export function resetDevice() {
  jest.useFakeTimers({ now: new Date(`${START_DATE}T12:00`) });
  deviceStore.setState(deviceStore.getInitialState());
  const linking = jest.requireMock("expo-linking");
  for (const eventSource of [AccessibilityInfo, AppState, BackHandler, linking]) {
    eventSource.addEventListener = addSystemListener;
  }
  jest
    .mocked(useNetInfo)
    .mockImplementation(() => ({ isConnected: useStore(deviceStore).isConnected }));
  jest
    .mocked(useLocales)
    .mockImplementation(() => [{ languageCode: useStore(deviceStore).languageCode }]);
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sets the wall clock, and runs no timer. A string without an offset is a local time. */
export function setWallClock(time: string | number) {
  jest.setSystemTime(new Date(time));
}

export function setAppState(status: AppStateStatus) {
  return act(async () => systemEvents.emit("change", status));
}

export async function suspendAndResumeApp() {
  await setAppState("background");
  await setAppState("active");
}

export function setIsConnected(isConnected: boolean | null) {
  return act(async () => deviceStore.setState({ isConnected }));
}

export function setSystemLanguage(languageCode: string) {
  return act(async () => deviceStore.setState({ languageCode }));
}

export function enableScreenReader() {
  return act(async () => {
    deviceStore.setState({ isScreenReaderEnabled: true });
    systemEvents.emit("screenReaderChanged", true);
  });
}

export async function isScreenReaderEnabled() {
  return deviceStore.getState().isScreenReaderEnabled;
}

export function listAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

export function openDeepLink(path: string) {
  return act(async () => systemEvents.emit("url", { url: `sixain:/${path}` }));
}

/** As on Android, an open `Modal` receives the event instead of `BackHandler`. */
export function pressHardwareBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  return act(async () => {
    if (modal) modal.props.onRequestClose();
    else systemEvents.emit("hardwareBackPress");
  });
}
