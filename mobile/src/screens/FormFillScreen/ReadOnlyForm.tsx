import type { MyForm } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { AnswerSheet } from "../../components/AnswerSheet";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { strings } from "../../i18n/en";
import { useDrafts } from "../../store/drafts";
import { FormSurround } from "./FormSurround";

export function ReadOnlyForm({ form, notice }: { form: MyForm; notice: string }): ReactElement {
  const draft = useDrafts(({ unsent }) => unsent[form.id]) ?? form.draft;
  const shown = draft ? { fields: form.fields, answers: draft.answers } : form.submission;
  return (
    <Screen title={strings.forms.oneForm}>
      <FormSurround form={form}>
        <Notice tone="caution" icon="lock" text={notice} />
        {draft && (
          <AppText level={3} variant="subheading">
            {strings.forms.fill.unsentDraft}
          </AppText>
        )}
        {shown && <AnswerSheet {...shown} />}
      </FormSurround>
    </Screen>
  );
}
