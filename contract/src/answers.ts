import { daySchema } from "./common";
import {
  type Answer,
  type Answers,
  type FieldType,
  type FormField,
  MAX_ANSWER_LENGTH,
} from "./forms";
import { mediaKeySchema } from "./media";
import { isBlankText, textProblem } from "./text";

type Reading = { value: Answer; problem?: undefined } | { value?: undefined; problem: string };

// A double holds this many digits exactly.
const MAX_DIGITS = 15;
const NOT_A_NUMBER = "Enter a number, such as 1250 or 12.5.";
const TOO_MANY_DIGITS = `Use at most ${MAX_DIGITS} digits.`;

/** Each captures the whole part, then the fraction. What matches none is unclear, as `1,2345` is. */
const NUMBER_SHAPES = [
  /^(\d*)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d+))?$/,
  /^(\d+),(\d{1,2})$/,
  /^(0),(\d+)$/,
];

/** Reads a number as people in English or French Canada type one. */
export function readNumber(typed: string): Reading {
  const text = typed.replace(/\s+/g, " ").replace(/[−–]/g, "-").trim();
  const [, prefix = "", body = ""] = /^([+-]? ?\$? ?|\$ ?-)([\d.][\d., ]*)\$?$/.exec(text) ?? [];
  if (!/\d/.test(body)) return { problem: NOT_A_NUMBER };
  const shape = NUMBER_SHAPES.map((pattern) => pattern.exec(body.trim())).find(Boolean);
  if (!shape) {
    return { problem: "The commas, points or spaces here are unclear. Write it like 1250.50." };
  }
  const whole = (shape[1] ?? "").replace(/\D/g, "");
  const fraction = shape[2] ?? "";
  if ((whole + fraction).length > MAX_DIGITS) return { problem: TOO_MANY_DIGITS };
  const size = Number(`0${whole}.${fraction}0`);
  return { value: prefix.includes("-") && size > 0 ? -size : size };
}

function readText(given: Answer, { maxLength }: FormField): Reading {
  if (typeof given !== "string") return { problem: "Enter text." };
  const problem = textProblem(given, maxLength ?? MAX_ANSWER_LENGTH);
  return problem ? { problem } : { value: given };
}

const READERS: Record<FieldType, (given: Answer, field: FormField) => Reading> = {
  text: readText,
  longtext: readText,
  number(given) {
    if (typeof given === "string") return readNumber(given);
    if (typeof given !== "number") return { problem: NOT_A_NUMBER };
    return Math.abs(given) < 10 ** MAX_DIGITS ? { value: given } : { problem: TOO_MANY_DIGITS };
  },
  date(given) {
    const { data } = daySchema.safeParse(typeof given === "string" ? given.trim() : given);
    return data ? { value: data } : { problem: "Enter a real date, such as 2027-07-31." };
  },
  choice: (given, { options }) =>
    typeof given === "string" && options?.includes(given)
      ? { value: given }
      : { problem: "That answer is not one of the options now. Choose again." },
  multichoice: (given, { options }) =>
    Array.isArray(given) && given.every((option) => options?.includes(option))
      ? { value: [...new Set(given)] }
      : { problem: "One of these is not among the options now. Choose again." },
  checkbox: (given) =>
    typeof given === "boolean" ? { value: given } : { problem: "Tick the box or leave it empty." },
  file(given) {
    const { data } = mediaKeySchema.safeParse(given);
    return data ? { value: data } : { problem: "Attach a file." };
  },
};

const WHEN_MISSING: Partial<Record<FieldType, string>> = {
  choice: "Choose one.",
  multichoice: "Choose at least one.",
  checkbox: "Tick this box to go on.",
  file: "Attach a file.",
};

/** Looks at own keys only, so that a field keyed `constructor` starts empty like any other. */
export function answerTo({ key }: FormField, answers: Answers): Answer {
  return Object.hasOwn(answers, key) ? (answers[key] ?? null) : null;
}

export function isBlank(answer: Answer): boolean {
  if (typeof answer === "string") return isBlankText(answer);
  return answer === null || (Array.isArray(answer) && answer.length === 0);
}

/** The answer as it is stored (null for none), or what is wrong with it. */
export function readAnswer(field: FormField, given: Answer): Reading {
  if (field.required && (isBlank(given) || (field.type === "checkbox" && given === false))) {
    return { problem: WHEN_MISSING[field.type] ?? "This is required." };
  }
  return isBlank(given) ? { value: null } : READERS[field.type](given, field);
}

export interface CheckedAnswers {
  /** The valid answers as they are stored, less any to questions that the form does not ask. */
  answers: Answers;
  /** A message for each field key that needs another look. */
  problems: Record<string, string>;
}

export function checkAnswers(fields: FormField[], given: Answers): CheckedAnswers {
  const readings = fields.map((field) => ({
    key: field.key,
    ...readAnswer(field, answerTo(field, given)),
  }));
  return {
    answers: Object.fromEntries(
      readings.flatMap(({ key, value = null }) => (value === null ? [] : [[key, value]])),
    ),
    problems: Object.fromEntries(
      readings.flatMap(({ key, problem }) => (problem ? [[key, problem]] : [])),
    ),
  };
}

/** The files that the answers name, each with the key of its field. */
export function attachmentsIn(
  fields: FormField[],
  answers: Answers,
): { key: string; field: string }[] {
  return fields.flatMap((field) => {
    const key = field.type === "file" && mediaKeySchema.safeParse(answerTo(field, answers)).data;
    return key ? [{ key, field: field.key }] : [];
  });
}

export function sameAnswers(one: Answers, other: Answers): boolean {
  const keys = Object.keys(one);
  return (
    keys.length === Object.keys(other).length &&
    keys.every((key) => JSON.stringify(one[key]) === JSON.stringify(other[key]))
  );
}
