import type { KeyboardEvent } from "react";

// React Native for Web answers the space bar on buttons only.
export const spaceBarProps = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== " ") return;
    event.preventDefault();
    press();
  },
});
