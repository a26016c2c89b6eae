import { splitGraphemes } from "unicode-segmenter/grapheme";
import { z } from "./zod";

const MAX_CODE_POINTS_IN_CHARACTER = 32;
// PostgreSQL cannot hold NUL, and UTF-8 cannot hold half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** True for spaces alone, the zero-width ones that pasting brings along included. */
export const isBlankText = (text: string): boolean => !/[^\s\u200b-\u200f\u2060]/.test(text);

/** Counts characters as a reader sees them: `q̓` is one. */
export function visibleLength(text: string): number {
  return Array.from(splitGraphemes(text)).length;
}

/** Says why `text` cannot be kept under a limit of `max` visible characters, or null if it can. */
export function textProblem(text: string, max: number): string | null {
  if (UNSTORABLE.test(text)) return "This holds a damaged character. Delete it and type it again.";
  let count = 0;
  for (const character of splitGraphemes(text)) {
    if (++count > max) return `Use at most ${max} characters.`;
    const isLong = character.length > MAX_CODE_POINTS_IN_CHARACTER;
    if (isLong && Array.from(character).length > MAX_CODE_POINTS_IN_CHARACTER) {
      return "One character here has too many marks on it.";
    }
  }
  return null;
}

function limited(schema: z.ZodString, max: number, whenBlank?: string): z.ZodString {
  return schema.superRefine((text, context) => {
    const message = whenBlank && isBlankText(text) ? whenBlank : textProblem(text, max);
    if (message) context.addIssue({ code: "custom", message });
  });
}

/** Text kept exactly as typed. Giving `whenBlank` makes it required, with that message. */
export function prose(max: number, whenBlank?: string): z.ZodString {
  return limited(z.string({ error: whenBlank }), max, whenBlank);
}

/** One line of text: pasted line breaks become spaces, and spaces at the ends go. */
export function line(max: number, whenBlank?: string): z.ZodString {
  const oneLine = z
    .string({ error: whenBlank })
    .overwrite((text) => text.replace(/[\r\n\v\f\u2028\u2029]+/g, " ").trim());
  return limited(oneLine, max, whenBlank);
}
