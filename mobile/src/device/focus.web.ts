import type { View } from "react-native";

const elementOf = (view: View): HTMLElement => view as unknown as HTMLElement;
const lastFocused = new WeakMap<HTMLElement, HTMLElement>();
let frontScreen: HTMLElement | undefined;

function enter(screen: HTMLElement): void {
  const hasFocus = (): boolean => screen.contains(document.activeElement);
  if (hasFocus() || document.querySelector("[aria-modal]")) return;
  lastFocused.get(screen)?.focus({ preventScroll: true });
  const heading = screen.querySelector("h1");
  if (hasFocus() || !heading) return;
  heading.tabIndex = -1;
  heading.focus();
}

/**
 * Moves the focus to a screen that has come to the front: to where it last was there, or else to the
 * heading. Returns what to call when the screen is covered.
 */
export function holdFocus(view: View): () => void {
  const screen = (frontScreen = elementOf(view));
  const remember = ({ target }: FocusEvent): void =>
    void lastFocused.set(screen, target as HTMLElement);
  screen.addEventListener("focusin", remember);
  enter(screen);
  return () => screen.removeEventListener("focusin", remember);
}

/** For a closing sheet, whose opener may have gone or been busy when it opened. */
export function regainFocus(): void {
  setTimeout(() => {
    if (frontScreen && document.activeElement === document.body) enter(frontScreen);
  });
}

export function focusField(frame: View): void {
  elementOf(frame)
    .querySelector<HTMLElement>("input, textarea, [tabindex='0']")
    ?.focus({ preventScroll: true });
}
