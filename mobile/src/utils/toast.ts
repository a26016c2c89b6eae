import { SECOND } from "@tribal-news/contract";
import Toast from "react-native-toast-message";
import { create } from "zustand";
import { messageOf } from "../api/failure";
import { announce } from "../device/announce";
import { strings } from "../i18n/en";

export interface ToastOptions {
  tone?: "plain" | "problem";
  action?: { label: string; onPress: () => void };
}

/** The height of the buttons and tabs that end the screen in front. */
export const useToastClearance = create<number>(() => 0);

let latest: { show: () => void; at: number } | undefined;

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime = (options.action || options.tone === "problem" ? 10 : 5) * SECOND;
  const show = (): void =>
    Toast.show({ type: "notice", text1: message, props: options, visibilityTime });
  show();
  latest = { show, at: Date.now() };
  announce(message);
}

/** A sheet has its own toasts. As it closes, one that was only just raised moves to the screen beneath. */
export function carryToastOver(): void {
  if (latest && Date.now() - latest.at < SECOND) latest.show();
}

export const toastFailure = (error: unknown): void =>
  showToast(messageOf(error), { tone: "problem" });

export const toastStorageFull = (): void =>
  showToast(strings.common.storageFull, { tone: "problem" });
