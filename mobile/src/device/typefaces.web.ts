import type { TextStyle } from "react-native";

const fontFamily = '"BC Sans", system-ui, sans-serif';
const BROWSER_DEFAULT_SIZE = 16;

export const faces: Record<"regular" | "bold" | "italic" | "code", TextStyle> = {
  regular: { fontFamily },
  bold: { fontFamily, fontWeight: "700" },
  italic: { fontFamily, fontStyle: "italic" },
  code: { fontFamily: "monospace" },
};

export const textScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_SIZE;

// React Native for Web sets sizes in pixels, which the browser's text size does not touch.
export const styleScale: number = textScale;

/** index.html declares the fonts, so text shows before they arrive. */
export async function loadTypefaces(): Promise<void> {}
