import type { ReactNode, Ref } from "react";
import type { Framing } from "../utils/zoom";

export interface ZoomControl {
  by(factor: number): void;
}

/** Pinch, drag and double tap. Unzoomed, a swipe turns the page. */
export interface ZoomableProps {
  framing: Framing;
  onSwipe: (step: number) => void;
  ref: Ref<ZoomControl>;
  children: ReactNode;
}
