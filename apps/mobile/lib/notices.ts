import Toast from "react-native-toast-message";
import { announceMessage } from "./screenReader";

export type NoticeType = "success" | "info" | "error";

const VISIBILITY_MS: Record<NoticeType, number> = { success: 2500, info: 3000, error: 6000 };

export function showNotice(type: NoticeType, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  // Screen readers do not announce a toast.
  announceMessage(message);
}

export function hideNotice(): void {
  Toast.hide();
}
