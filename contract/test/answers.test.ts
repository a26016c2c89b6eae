import fc from "fast-check";
import { expect, test } from "vitest";
import { checkAnswers, FIELD_TYPES, readAnswer, readNumber } from "../src";

const SEEDED = { seed: 6, numRuns: 500 };
const field = (type, more = {}) => ({ key: "a", label: "A", type, required: false, ...more });

test.each([
  ["1250", 1250],
  ["1,250", 1250],
  ["1 250", 1250],
  ["1\u202f250,50\u00a0$", 1250.5],
  ["$1,250.50", 1250.5],
  [" $ 40 ", 40],
  ["12,5", 12.5],
  ["0,125", 0.125],
  [".5", 0.5],
  ["5.", 5],
  ["-$20", -20],
  ["$-20", -20],
  ["−3", -3],
  ["-0", 0],
  ["007", 7],
])("%j reads as %d", (typed, value) => {
  expect(readNumber(typed)).toEqual({ value });
});

test.each([
  ...["twelve", "$", ".", "1e5", "0x10", "Infinity", "5²", "3-4", "--3", "12 kg"],
  ...["1,2345", "1234,567", "1,25,0", "1.250,50", "1.2.3", "12 5", "1234567890123456"],
])("%j gets a message, not a guess", (typed) => {
  expect(readNumber(typed)).toEqual({ problem: expect.any(String) });
});

test("an amount reads the same however it is grouped and marked", () => {
  const styles = fc.constantFrom(["", "."], ["", ","], [",", "."], [" ", "."], ["\u00a0", ","]);
  const signs = fc.constantFrom(["", ""], ["$", ""], [" ", " $"]);
  fc.assert(
    fc.property(
      fc.nat(),
      fc.nat(99),
      styles,
      signs,
      (whole, cents, [group, point], [pre, post]) => {
        const fraction = String(cents).padStart(2, "0");
        const grouped = String(whole).replace(/\B(?=(\d{3})+$)/g, group);
        expect(readNumber(pre + grouped + point + fraction + post).value).toBe(
          Number(`${whole}.${fraction}`),
        );
        expect(readNumber(pre + grouped + post).value).toBe(whole);
      },
    ),
    SEEDED,
  );
});

test("whatever the app accepts, the server accepts unchanged", () => {
  const answers = fc.oneof(
    fc.string(),
    fc.stringMatching(/^[-$\d., ]{1,20}$/),
    fc.double({ noNaN: true }),
    fc.boolean(),
    fc.uuid(),
    fc.constantFrom(null, "S", " 2027-02-28", ["S", "S"], []),
  );
  fc.assert(
    fc.property(fc.constantFrom(...FIELD_TYPES), fc.boolean(), answers, (type, required, a) => {
      const fields = [field(type, { required, options: ["S", "M"] })];
      const first = checkAnswers(fields, { a });
      if (first.problems.a) expect(first.answers).toEqual({});
      else expect(checkAnswers(fields, first.answers)).toEqual(first);
    }),
    SEEDED,
  );
});

test("a required answer cannot be spaces, an empty list or an unticked box, but can be zero", () => {
  const required = { required: true, options: ["S"] };
  for (const type of FIELD_TYPES) {
    for (const blank of [null, " \n\u00a0", []]) {
      expect(readAnswer(field(type, required), blank).problem).toBeDefined();
      expect(readAnswer(field(type), blank)).toEqual({ value: null });
    }
  }
  expect(readAnswer(field("checkbox", required), false).problem).toBe("Tick this box to go on.");
  expect(readAnswer(field("number", required), 0)).toEqual({ value: 0 });
});

test("text is kept as typed and limited in visible characters", () => {
  const short = field("text", { maxLength: 3 });
  expect(readAnswer(short, " q̓q̓")).toEqual({ value: " q̓q̓" });
  expect(readAnswer(short, "q̓q̓q̓q̓").problem).toBe("Use at most 3 characters.");
});

test("a date must exist", () => {
  expect(readAnswer(field("date"), "2028-02-29")).toEqual({ value: "2028-02-29" });
  for (const day of ["2027-02-29", "2027-13-01", "03/04/2027", "0027-01-01"]) {
    expect(readAnswer(field("date"), day).problem).toMatch(/real date/);
  }
});

test.each(["__proto__", "constructor", "toString"])("a field keyed %s is like any other", (key) => {
  const fields = [field("text", { key, required: true })];
  expect(Object.entries(checkAnswers(fields, {}).problems)).toEqual([[key, "This is required."]]);
  const { answers } = checkAnswers(fields, JSON.parse(`{"${key}": "yes"}`));
  expect(Object.entries(answers)).toEqual([[key, "yes"]]);
  expect(Object.getPrototypeOf(answers)).toBe(Object.prototype);
});
