import fc from "fast-check";
import { expect, test } from "vitest";
import { plainText, safeMarkdown, splitLinks } from "../src";

const render = (text) => safeMarkdown().renderInline(text);

test.each([
  ["one\ntwo", "one<br>\ntwo"],
  ["Mi'kmaq -- (c)", "Mi'kmaq -- (c)"],
  ["<b>x</b>", "&lt;b&gt;x&lt;/b&gt;"],
  ["![A *map*](https://example.org/a.png)", "A map"],
  ["[go](javascript:alert(1))", "go"],
  ["[go](/admin)", "go"],
  ["ftp://example.org", "ftp://example.org"],
  ["www.example.org", '<a href="http://www.example.org">www.example.org</a>'],
  ["[250-555-0100](https://example.org)", '<a href="https://example.org">250-555-0100</a>'],
])("%j is read safely", (text, html) => expect(render(text)).toBe(html));

test.each(["250-555-0100", "(250) 555-0100", "1-250-555-0100", "+1 250 555 0100", "250.555.0100"])(
  "%s can be tapped",
  (number) =>
    expect(render(`Call ${number}.`)).toBe(`Call <a href="tel:+12505550100">${number}</a>.`),
);

test.each(["2505550100", "2027-01-15", "9250-555-0100", "250-555-01009", "`250-555-0100`"])(
  "%s is not taken for a phone number",
  (text) => expect(render(text)).not.toContain("tel:"),
);

test("no mix of marks yields an image, a script, an unclosed link or a link of another kind", () => {
  const pieces = [
    "[",
    "](",
    ")",
    "![",
    "<",
    ">",
    "javascript:x",
    "data:x",
    "https://a.org",
    "script",
    " ",
    "250-555-0100",
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 20, size: "max" }), (parts) => {
      const html = render(parts.join(""));
      expect(html).not.toMatch(/<img|<script|href="(?!https?:|mailto:|tel:)/);
      expect(html.split("<a ").length).toBe(html.split("</a>").length);
    }),
    { seed: 4, numRuns: 2000 },
  );
});

test("plain text keeps the words and cuts between visible characters", () => {
  expect(plainText("# Feast\n\n- **Fri**day\n- [Hall](https://example.org)")).toBe(
    "Feast. Friday. Hall",
  );
  expect(plainText("Bring:\n\n- a “dish.”\n- a\nchair")).toBe("Bring: a “dish.” a chair");
  expect(plainText("For our children", 12)).toBe("For our…");
  expect(plainText("q̓q̓q̓", 3)).toBe("q̓q̓q̓");
  expect(plainText("q̓q̓q̓q̓", 3)).toBe("q̓q̓…");
});

test("an indented paragraph is a paragraph", () => {
  expect(safeMarkdown().render("Dear members,\n\n\tCall **now**.\n\n    Thank you.")).toBe(
    "<p>Dear members,</p>\n<p>Call <strong>now</strong>.</p>\n<p>Thank you.</p>\n",
  );
});

test("plain text is cut at its numbers and addresses, and loses nothing", () => {
  const pieces = ["250-555-0142", "www.example.org", "ftp://example.org", "*", " ", "\n", "ᐊ", "."];
  const typed = fc.array(fc.constantFrom(...pieces)).map((chosen) => chosen.join(""));
  const joined = (words) => splitLinks(words).reduce((all, { text }) => all + text, "");
  fc.assert(
    fc.property(typed, (words) => joined(words) === words),
    { seed: 7 },
  );
  const hrefs = splitLinks(pieces.join(" ")).flatMap(({ href }) => href ?? []);
  expect(hrefs).toEqual(["tel:+12505550142", "http://www.example.org"]);
});
