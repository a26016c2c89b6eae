import { zodResolver } from "@hookform/resolvers/zod";
import { type Answers, type MyForm, sameAnswers } from "@tribal-news/contract";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { cachedForm } from "../../api/forms";
import { serverAnswers, unsentDraft, useHasUnsentDraft } from "../../store/drafts";
import { type AnswerValues, namesToCheck, toAnswers, toValues, valuesSchema } from "./answerValues";

const savedAnswers = (form: MyForm): Answers | undefined =>
  unsentDraft(form.id)?.answers ?? serverAnswers(form);

/** The editor's values. They follow the server's draft whenever this phone has nothing unsent. */
export function useAnswerForm(form: MyForm): UseFormReturn<AnswerValues> {
  const [opened] = useState(() => ({ fields: form.fields, answers: savedAnswers(form) }));
  const editor = useForm<AnswerValues>({
    defaultValues: toValues(opened.fields, opened.answers ?? {}),
    resolver: zodResolver(valuesSchema(opened.fields)),
  });
  const { getValues, reset, trigger } = editor;

  useEffect(() => {
    if (opened.answers) void trigger(namesToCheck(opened.fields, opened.answers));
  }, [opened, trigger]);

  const hasUnsent = useHasUnsentDraft(form.id);
  useEffect(() => {
    if (unsentDraft(form.id)) return;
    const answers = serverAnswers(cachedForm(form.id) ?? form);
    const values = toValues(form.fields, answers ?? {});
    if (sameAnswers(values, toValues(form.fields, toAnswers(form.fields, getValues())))) return;
    reset(values);
    if (answers) void trigger(namesToCheck(form.fields, answers));
  }, [form, hasUnsent, getValues, reset, trigger]);

  return editor;
}
