import { type Answer, daySchema, type FormField, isBlank } from "@tribal-news/contract";
import moment from "moment";
import type { ReactElement } from "react";
import { strings } from "../i18n/en";
import { AppText } from "./AppText";
import { AttachmentView } from "./AttachmentView";

function wordsFor({ type }: FormField, answer: Answer): string {
  if (typeof answer === "boolean") return answer ? strings.forms.yes : strings.forms.no;
  if (Array.isArray(answer)) return answer.join("\n");
  const day = type === "date" && daySchema.safeParse(answer).data;
  return day ? moment.utc(day).format(strings.formats.dayWithYear) : String(answer);
}

/** One answer, for reading. */
export function AnswerText({ field, answer }: { field: FormField; answer: Answer }): ReactElement {
  if (isBlank(answer)) return <AppText tone="secondary">{strings.forms.noAnswer}</AppText>;
  if (field.type === "file")
    return <AttachmentView mediaKey={String(answer)} label={field.label} />;
  return <AppText selectable>{wordsFor(field, answer)}</AppText>;
}
