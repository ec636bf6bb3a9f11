import Toast from "react-native-toast-message";
import { create } from "zustand";
import { announceMessage } from "./screenReader";

export type NoticeType = "success" | "info" | "error";

const VISIBILITY_MS: Record<NoticeType, number> = { success: 2500, info: 3000, error: 6000 };

const visibleTypeStore = create<NoticeType | null>(() => null);

function clearVisibleType(): void {
  visibleTypeStore.setState(null);
}

export function showNotice(type: NoticeType, message: string): void {
  // Screen readers do not announce a toast.
  announceMessage(message);
  // A toast replaces the previous one, and "Level unlocked" must not cut short "Couldn't save".
  if (type === "success" && visibleTypeStore.getState() === "error") return;
  visibleTypeStore.setState(type);
  Toast.show({
    type,
    text1: message,
    visibilityTime: VISIBILITY_MS[type],
    onHide: clearVisibleType,
  });
}

export function hideNotice(): void {
  clearVisibleType();
  Toast.hide();
}
