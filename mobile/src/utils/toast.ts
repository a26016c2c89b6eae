import { SECOND } from "@tribal-news/contract";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { messageOf } from "../api/failure";

export interface ToastOptions {
  tone?: "plain" | "problem";
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime = (options.action || options.tone === "problem" ? 10 : 5) * SECOND;
  Toast.show({ type: "notice", text1: message, props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toastFailure = (error: unknown): void =>
  showToast(messageOf(error), { tone: "problem" });
