import { useMutation } from "@tanstack/react-query";
import type { MyForm } from "@tribal-news/contract";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { SubmissionStamp } from "../../components/SubmissionStamp";
import { VersionHistory } from "../../components/VersionHistory";
import { strings } from "../../i18n/en";
import { useHasUnsentDraft } from "../../store/drafts";
import { discardDraft } from "../../store/draftSync";
import { toastFailure } from "../../utils/toast";

const words = strings.forms.fill;

function DiscardDraft({ form }: { form: MyForm }): ReactElement | null {
  const hasUnsent = useHasUnsentDraft(form.id);
  const [isAsking, setAsking] = useState(false);
  const discard = useMutation({
    mutationFn: discardDraft,
    onError: toastFailure,
    onSettled: () => setAsking(false),
  });
  if (!hasUnsent && !form.draft) return null;
  return (
    <>
      <Button look="text" icon="trash" label={words.discard} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          isDangerous
          title={words.discardTitle}
          confirmLabel={words.discardConfirm}
          busy={discard.isPending}
          onConfirm={() => discard.mutate(form.id)}
          onClose={() => setAsking(false)}
        >
          <AppText>{words.discardHint}</AppText>
        </ConfirmSheet>
      )}
    </>
  );
}

/** The title and status above a form's questions, and its history below them. */
export function FormSurround({
  form,
  children,
}: PropsWithChildren<{ form: MyForm }>): ReactElement {
  const { submission } = form;
  return (
    <>
      <AppText level={2} variant="title">
        {form.title}
      </AppText>
      {submission && <SubmissionStamp submission={submission} />}
      {children}
      <DiscardDraft form={form} />
      <VersionHistory
        title={strings.forms.sentVersions}
        versions={submission ? [...submission.history, submission] : []}
      />
    </>
  );
}
