import type { KeyboardEvent } from "react";

// React Native for Web answers the space bar on buttons only, and Enter on all but links.
export const pressKeyProps = (role: string, press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (role === "button" || event.key !== (role === "link" ? "Enter" : " ")) return;
    event.preventDefault();
    press();
  },
});

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** For a list of tabs or radios: the arrows go round it. */
export const arrowKeyProps = (effect: "moves" | "chooses"): object => ({
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const step = STEPS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    const items = [...event.currentTarget.querySelectorAll<HTMLElement>("[tabindex='0']")];
    const next = items.at((items.indexOf(event.target as HTMLElement) + step) % items.length);
    next?.focus();
    if (effect === "chooses") next?.click();
  },
});

// React Native for Web drops `accessibilityHint`.
export const describedByProps = (id: string): object => ({ "aria-describedby": id });

// With an index of -1, a modal's focus trap would still land on it.
export const NEVER_FOCUSED: object = { tabIndex: null };
