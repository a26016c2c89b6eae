import MarkdownIt from "markdown-it";
import { splitGraphemes } from "unicode-segmenter/grapheme";

type Token = ReturnType<MarkdownIt["parse"]>[number];
type NewToken = (type: string, tag: string, nesting: Token["nesting"]) => Token;

const OPENABLE = /^(https?:\/\/|mailto:|tel:)/i;
const STOPPED = /[.,:;!?…᙮]["”’)]?$/;
// Ten digits with nothing between them are left alone: status card numbers look like that.
const GAP = "[ .\\u00a0\\u2010-\\u2013-]";
const PHONE_NUMBER = new RegExp(
  `((?<![\\w+$/-])(?:\\+?1${GAP}?)?(?:\\([2-9]\\d\\d\\)${GAP}?|[2-9]\\d\\d${GAP})[2-9]\\d\\d${GAP}\\d{4}(?!-?\\d))`,
);

export interface TextPart {
  text: string;
  /** What a tap on it opens. */
  href?: string;
}

function splitPhoneNumbers(words: string): TextPart[] {
  return words
    .split(PHONE_NUMBER)
    .map((text, index) =>
      index % 2 === 1 ? { text, href: `tel:+1${text.replace(/\D/g, "").slice(-10)}` } : { text },
    );
}

function wordsOf(tokens: Token[]): string {
  return tokens
    .map((token) => {
      if (token.children) return wordsOf(token.children);
      return token.type.endsWith("break") ? " " : token.content;
    })
    .join("");
}

/** A heading or a list item gains a full stop, or it would run on into the next. */
function sentencesOf(blocks: Token[]): string {
  return blocks
    .flatMap((block) => wordsOf([block]).replace(/\s+/g, " ").trim() || [])
    .map((words, index, { length }) =>
      index === length - 1 || STOPPED.test(words) ? words : `${words}.`,
    )
    .join(" ");
}

/** Turns images into their alt text, unwraps links that may not open, and links phone numbers. */
function tame(inline: Token[], newToken: NewToken): Token[] {
  const text = (content: string): Token => Object.assign(newToken("text", "", 0), { content });
  const tokensOf = ({ text: content, href }: TextPart): Token[] => {
    if (!href) return [text(content)];
    const link = newToken("link_open", "a", 1);
    link.attrSet("href", href);
    return [link, text(content), newToken("link_close", "a", -1)];
  };
  const linksKept: boolean[] = [];

  return inline.flatMap((token) => {
    if (token.type === "image") return text(wordsOf([token]));
    if (token.type === "link_open") {
      const isKept = !linksKept.includes(true) && OPENABLE.test(token.attrGet("href") ?? "");
      linksKept.push(isKept);
      return isKept ? token : [];
    }
    if (token.type === "link_close") return linksKept.pop() ? token : [];
    if (token.type !== "text" || linksKept.includes(true)) return token;
    return splitPhoneNumbers(token.content).flatMap(tokensOf);
  });
}

function configure(): MarkdownIt {
  const markdown = new MarkdownIt({ breaks: true, html: false, linkify: true, typographer: false });
  // An indent is a paragraph pasted from a word processor here, not program code.
  markdown.disable("code");
  // `tame` judges links instead, so that a refused one keeps its words and loses its brackets.
  markdown.validateLink = () => true;
  markdown.core.ruler.push("tame", (state) => {
    for (const block of state.tokens) {
      block.children &&= tame(block.children, (...kind) => new state.Token(...kind));
    }
  });
  return markdown;
}

let shared: MarkdownIt | undefined;

/** The one reading of a post's Markdown, for the app and the public pages alike. */
export function safeMarkdown(): MarkdownIt {
  return (shared ??= configure());
}

/** Text that is not Markdown, cut at its phone numbers and addresses. The parts join to what was typed. */
export function splitLinks(words: string): TextPart[] {
  const links = (safeMarkdown().linkify.match(words) ?? []).filter(({ url }) => OPENABLE.test(url));
  const wordsBefore = (position: number): TextPart[] =>
    splitPhoneNumbers(words.slice(links[position - 1]?.lastIndex, links[position]?.index));
  return links
    .flatMap(({ raw, url }, position) => [...wordsBefore(position), { text: raw, href: url }])
    .concat(wordsBefore(links.length));
}

/** The words of some Markdown on one line. With `max`, cut between words to at most that many visible characters. */
export function plainText(markdown: string, max: number = Infinity): string {
  // An excerpt needs only the opening, with room for the marks and addresses that will be dropped.
  const opening = markdown.slice(0, max * 10);
  const words = sentencesOf(safeMarkdown().parse(opening, {}));
  if (words.length <= max) return words;
  const characters: string[] = [];
  for (const character of splitGraphemes(words)) {
    if (characters.length === max) {
      const lastGap = characters.lastIndexOf(" ");
      return `${characters.slice(0, lastGap > max / 2 ? lastGap : -1).join("")}…`;
    }
    characters.push(character);
  }
  return words;
}
