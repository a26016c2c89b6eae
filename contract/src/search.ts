import type { Post } from "./posts";

const MAX_WORD_LENGTH = 40;

// Apostrophes and their look-alikes, glottal stops, stress and length marks, and invisible characters.
const SILENT =
  /['`´‘’‛′＇:·\u00ad\u0241\u0242\u0294\u0295\u02b9-\u02df\u02ec-\u02ff\u200b-\u200f\u2060\ua789\ua78b\ua78c]/g;

/** Letters that do not come apart into a plain letter and an accent. */
const PLAIN_SPELLINGS = Object.entries({
  a: "ⱥɑ",
  ae: "æ",
  b: "ƀ",
  c: "ȼ",
  d: "đð",
  e: "əǝɛɇ",
  g: "ǥɣ",
  h: "ħ",
  i: "ıɨɩ",
  k: "ꝁĸ",
  l: "łƚɬɫⱡʎλ",
  ng: "ŋ",
  o: "øɔ",
  oe: "œ",
  ss: "ß",
  t: "ŧⱦ",
  th: "θ",
  tl: "ƛ",
  u: "ʉʊ",
  x: "χ",
  z: "ƶʒ",
});
const PLAIN_LETTERS = new Map(
  PLAIN_SPELLINGS.flatMap(([plain, letters]) => Array.from(letters, (letter) => [letter, plain])),
);

/** The distinct words of `text`, each as a plain keyboard would type it: `Stó:lō` gives `stolo`. */
export function searchWords(text: string): string[] {
  const words = text
    .replace(SILENT, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS.get(letter) ?? letter)
    .replace(/\p{M}/gu, "")
    .match(/[\p{L}\p{N}]+/gu);
  return [...new Set(words?.map(shorten))];
}

function shorten(word: string): string {
  return word.length > MAX_WORD_LENGTH ? Array.from(word).slice(0, MAX_WORD_LENGTH).join("") : word;
}

/** Takes out what Markdown does not show: link targets, entity names and emphasis inside a word. */
function shownText(markdown: string): string {
  return markdown
    .replace(/\]\((?:[^()\n]|\([^()\n]*\))*\)/g, " ")
    .replace(/^ {0,3}\[[^\]\n]+\]: *[a-z]+:\S+$/gim, "")
    .replace(/&(?:amp|lt|gt|quot|nbsp);/g, " ")
    .replace(/\*/g, "");
}

/** Signs that stand in for letters of SENĆOŦEN and Ktunaxa on keyboards without them, and `ƛ`. */
const OTHER_SPELLINGS: Record<string, string> = { "¸": "", "₭": "k", "¢": "c", ǂ: "l", ƛ: "l" };

/**
 * The other way that people type some words: `Alaksen` for `d’Alaksen`, `BC` for `B.C.`, `Hall` for
 * `Where:Hall`.
 */
function respell(text: string): string {
  return text
    .replace(/(^|\s)(?:l|d|qu)['’]/gi, " ")
    .replace(/(\S)\.(?=\S)/g, "$1")
    .replace(/:(?=[A-Z\d])/g, " ")
    .replace(/[^ -~]/g, (sign) => OTHER_SPELLINGS[sign] ?? sign);
}

export type Searchable = Pick<Post, "title" | "body" | "location" | "alert">;

/** Every word that a search can find a post by. */
export function wordsOfPost({ title, body, location, alert }: Searchable): string[] {
  const updates = alert?.updates.map((update) => update.text) ?? [];
  const parts = [title, shownText(body), location, alert?.area, alert?.instructions, ...updates];
  const text = parts.join("\n");
  const respelled = respell(text);
  return searchWords(respelled === text ? text : `${text}\n${respelled}`);
}

/** A typed word of two characters or more matches by prefix; a single character, only itself. */
export const matchesByPrefix = (typedWord: string): boolean => Array.from(typedWord).length > 1;

/** The server's search rule, for posts that are already on the phone. */
export function matchesSearch(post: Searchable, q: string): boolean {
  const typedWords = searchWords(q);
  if (typedWords.length === 0) return q.trim() === "";
  const words = wordsOfPost(post);
  return typedWords.every((typed) =>
    matchesByPrefix(typed) ? words.some((word) => word.startsWith(typed)) : words.includes(typed),
  );
}
