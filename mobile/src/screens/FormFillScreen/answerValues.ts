import {
  type Answer,
  type Answers,
  answerTo,
  type FormField,
  holdsText,
  isBlank,
  readAnswer,
  z,
} from "@tribal-news/contract";

/** Answers named by position, since react-hook-form reads dots and brackets in a key as a path. */
export type AnswerValues = Record<string, Answer>;

export const nameAt = (position: number): string => `answer${position}`;

/** Carries an answer over to its field's present type, where the field can still show it. */
function fitted({ type }: FormField, answer: Answer): Answer {
  if (isBlank(answer)) return typeof answer === "string" && holdsText(type) ? answer : null;
  if (typeof answer === "boolean") return type === "checkbox" ? answer : null;
  if (type === "checkbox") return null;
  if (type === "multichoice") return Array.isArray(answer) ? answer : [String(answer)];
  if (Array.isArray(answer)) return answer.join(", ");
  if (type === "date" || type === "file") {
    return readAnswer({ key: "", label: "", required: false, type }, answer).value ?? null;
  }
  return type === "number" ? answer : String(answer);
}

export function toValues(fields: FormField[], answers: Answers): AnswerValues {
  return Object.fromEntries(
    fields.map((field, position) => [nameAt(position), fitted(field, answerTo(field, answers))]),
  );
}

/** Unanswered questions are kept as null, which tells them apart from questions added later. */
export function toAnswers(fields: FormField[], values: AnswerValues): Answers {
  return Object.fromEntries(
    fields.map(({ key }, position) => [key, values[nameAt(position)] ?? null]),
  );
}

export function valuesSchema(fields: FormField[]): z.ZodType<AnswerValues, AnswerValues> {
  return z.custom<AnswerValues>().superRefine((values, context) => {
    fields.forEach((field, position) => {
      const name = nameAt(position);
      const { problem } = readAnswer(field, values[name] ?? null);
      if (problem) context.addIssue({ code: "custom", path: [name], message: problem });
    });
  });
}

/** What to check as saved answers open: all but the questions that were seen and left for later. */
export function namesToCheck(fields: FormField[], saved: Answers): string[] {
  return fields.flatMap((field, position) =>
    Object.hasOwn(saved, field.key) && isBlank(answerTo(field, saved)) ? [] : nameAt(position),
  );
}
