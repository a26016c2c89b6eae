import { expect, test } from "vitest";
import { matchesSearch } from "../src";

test.each([
  ["Tŝilhqot’in", "tsilhqot'in", true],
  ["Sḵwx̱wú7mesh", "skwxwu7", true],
  ["ʔaq̓am", "aqam", true],
  ["xʷməθkʷəy̓əm", "xwmethkweyem", true],
  ["ᐊᐱᐦᑕᐃᐧ", "ᐊᐱ", true],
  ["boil-water", "water boil", true],
  ["l’école", "ecole", true],
  ["Where:Band Hall", "band hall", true],
  ["Stó:lō", "lo", false],
  ["STȾÁ¸EU¸TW̱", "sttaeutw", true],
  ["SḴÁ₭EL", "skakel", true],
  ["Yaq̓it ʔa·knuqǂi’it", "aknuqliit", true],
  ["Plan B", "b", true],
  ["Band", "b", false],
  ["Mi’kmaq", "maq", false],
])("%s, searched as %s, matches: %s", (title, q, matches) => {
  expect(matchesSearch({ title, body: "", location: null, alert: null }, q)).toBe(matches);
});
