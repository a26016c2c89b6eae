import { zodResolver } from "@hookform/resolvers/zod";
import {
  type DocumentRequest,
  type RequestAnswer,
  requestAnswerSchema,
} from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { answerRequest } from "../../api/requests";
import { AppText } from "../../components/AppText";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { TextField } from "../../components/TextField";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";

const words = strings.support.requests;

type Verdict = RequestAnswer["status"];

const EXPLANATIONS = { authorized: null, rejected: "reason", corrected: "correctionText" } as const;

/** The form outlives its sheet, so going back to the document keeps what was typed. */
export function AnswerButtons({ request }: { request: DocumentRequest }): ReactElement {
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const form = useForm({
    resolver: zodResolver(requestAnswerSchema),
    defaultValues: { reason: "", correctionText: "" },
  });
  const submit = useSubmit(form, (answer, key) => answerRequest(request.id, answer, key));
  const { isSubmitting, dirtyFields } = form.formState;
  const guard = useLeaveGuard(Boolean(dirtyFields.reason || dirtyFields.correctionText));
  const explanation = verdict && EXPLANATIONS[verdict];

  const buttonFor = (status: Verdict): ReactElement => (
    <Button
      look={status === "authorized" ? "filled" : "outlined"}
      label={words.answers[status].action}
      onPress={() => {
        form.setValue("status", status);
        setVerdict(status);
      }}
    />
  );

  return (
    <>
      {buttonFor("authorized")}
      <ButtonRow>
        {buttonFor("rejected")}
        {buttonFor("corrected")}
      </ButtonRow>
      {verdict && (
        <ConfirmSheet
          title={words.answers[verdict].title}
          confirmLabel={words.answers[verdict].send}
          isDangerous={verdict === "rejected"}
          busy={isSubmitting}
          onConfirm={submit}
          onClose={() => setVerdict(null)}
        >
          <AppText>{words.finalNote(request.title)}</AppText>
          {explanation && (
            <Bound control={form.control} name={explanation}>
              {(field) => <TextField multiline label={words[explanation]} {...field} />}
            </Bound>
          )}
        </ConfirmSheet>
      )}
      {guard.sheet}
    </>
  );
}
