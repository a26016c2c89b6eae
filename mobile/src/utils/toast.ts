import { SECOND } from "@tribal-news/contract";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { messageOf } from "../api/failure";

export interface ToastOptions {
  tone?: "plain" | "problem";
  action?: { label: string; onPress: () => void };
}

const SHEET_CLOSES_WITHIN = 100;

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime = (options.action || options.tone === "problem" ? 10 : 5) * SECOND;
  const show = (): void =>
    Toast.show({ type: "notice", text1: message, props: options, visibilityTime });
  show();
  // A sheet has its own toasts, and one that is closing would take this with it.
  setTimeout(show, SHEET_CLOSES_WITHIN);
  AccessibilityInfo.announceForAccessibility(message);
}

export const toastFailure = (error: unknown): void =>
  showToast(messageOf(error), { tone: "problem" });
