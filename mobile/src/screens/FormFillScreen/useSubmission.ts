import { type Answers, type MyForm, sameAnswers, type Submission } from "@tribal-news/contract";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { fieldsOf, hasStatus, offlineFailure } from "../../api/failure";
import { FORMS_KEY, postSubmission } from "../../api/forms";
import { refreshQueries } from "../../api/serverCache";
import { isOfflineNow } from "../../store/connection";
import { unsentDraft } from "../../store/drafts";
import { editDraft, sendDraft } from "../../store/draftSync";
import { showFirstError } from "../../store/firstError";
import { toastFailure } from "../../utils/toast";
import { type AnswerValues, nameAt, toAnswers } from "./answerValues";

interface Attempt {
  answers: Answers;
  idempotencyKey: string;
  signatureKey?: string;
}

interface SubmissionFlow {
  stage: "editing" | "signing" | "sending";
  submit: () => Promise<void>;
  sign: (signatureKey: string) => void;
  stopSigning: () => void;
}

/** Validates, asks for a signature if the form needs one, and sends. */
export function useSubmission(
  form: MyForm,
  editor: UseFormReturn<AnswerValues>,
  onSubmitted: (submission: Submission) => void,
): SubmissionFlow {
  const [stage, setStage] = useState<SubmissionFlow["stage"]>("editing");
  // Kept until the answers change, so that trying again after a lost reply makes no second version.
  const attempt = useRef<Attempt | null>(null);

  function showFailure(error: unknown): void {
    setStage("editing");
    if (hasStatus(error, 404, 409, 422)) {
      attempt.current = null;
      // The form may have been changed or closed since it was opened.
      void refreshQueries(FORMS_KEY);
    }
    const messages = new Map(Object.entries(fieldsOf(error)));
    form.fields.forEach(({ key }, position) => {
      const message = messages.get(key);
      if (message) editor.setError(nameAt(position), { message });
    });
    if (form.fields.some(({ key }) => messages.has(key))) void showFirstError();
    else toastFailure(error);
  }

  async function send({ idempotencyKey, ...input }: Attempt): Promise<void> {
    setStage("sending");
    onSubmitted(await postSubmission(form.id, input, idempotencyKey));
  }

  async function begin(values: AnswerValues): Promise<void> {
    const answers = toAnswers(form.fields, values);
    const earlier = attempt.current;
    if (!earlier || unsentDraft(form.id) || !sameAnswers(earlier.answers, answers)) {
      setStage("sending");
      // Submitting clears the draft, so a newer one from another device must come to light first.
      await editDraft(form, answers);
      await sendDraft(form.id);
      attempt.current = { answers, idempotencyKey: randomUUID() };
    }
    if (form.requiresSignature && !attempt.current?.signatureKey) setStage("signing");
    else if (attempt.current) await send(attempt.current);
  }

  return {
    stage,
    async submit() {
      if (isOfflineNow()) return toastFailure(offlineFailure());
      await editor
        .handleSubmit(begin, () => void showFirstError())()
        .catch(showFailure);
    },
    sign(signatureKey) {
      if (!attempt.current) return;
      attempt.current = { ...attempt.current, signatureKey };
      send(attempt.current).catch(showFailure);
    },
    stopSigning: () => setStage("editing"),
  };
}
