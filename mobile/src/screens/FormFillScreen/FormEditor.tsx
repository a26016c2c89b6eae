import type { Answer, FormField, MyForm, Submission } from "@tribal-news/contract";
import { memo, type ReactElement, useCallback } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useLatestRef } from "../../hooks/useLatestRef";
import { strings } from "../../i18n/en";
import { useDrafts, useHasUnsentDraft } from "../../store/drafts";
import { editDraft } from "../../store/draftSync";
import { shared } from "../../styles/shared";
import { type AnswerValues, nameAt, toAnswers } from "./answerValues";
import { styles } from "./FormEditor.styles";
import { FormSurround } from "./FormSurround";
import { LateSignaturePad } from "./LateSignaturePad";
import { Question } from "./Question";
import { useAnswerForm } from "./useAnswerForm";
import { useSubmission } from "./useSubmission";

const words = strings.forms.fill;

interface BoundQuestionProps {
  control: Control<AnswerValues>;
  name: string;
  field: FormField;
  disabled: boolean;
  onEdited: (name: string) => void;
}

// Memoised, so that typing redraws one question however long the form is.
const BoundQuestion = memo(function BoundQuestion(props: BoundQuestionProps): ReactElement {
  const { control, name, onEdited, ...question } = props;
  const { field, fieldState } = useController({ control, name });
  function change(answer: Answer): void {
    field.onChange(answer === "" ? null : answer);
    onEdited(name);
  }
  const error = fieldState.error?.message;
  return <Question {...question} value={field.value ?? null} onChange={change} error={error} />;
});

interface FormEditorProps {
  form: MyForm;
  onSubmitted: (submission: Submission) => void;
}

export function FormEditor({ form, onSubmitted }: FormEditorProps): ReactElement {
  const editor = useAnswerForm(form);
  const { control, getValues, getFieldState, trigger } = editor;
  const hasUnsent = useHasUnsentDraft(form.id);
  const refusal = useDrafts(({ refusals }) => refusals[form.id]);
  const shown = useLatestRef(form);

  const onEdited = useCallback(
    (name: string) => {
      void editDraft(shown.current, toAnswers(shown.current.fields, getValues()));
      if (getFieldState(name).error) void trigger(name);
    },
    [shown, getValues, getFieldState, trigger],
  );

  const flow = useSubmission(form, editor, onSubmitted);
  const isSigning = flow.stage === "signing";
  const hasDraft = hasUnsent || form.draft !== null;
  const footer = (
    <>
      {hasDraft && (
        <AppText variant="small" tone="secondary" style={shared.centredText}>
          {hasUnsent ? words.savedOnPhone : words.saved}
        </AppText>
      )}
      <Button
        label={form.submission ? words.resubmit : words.submit}
        busy={flow.stage === "sending"}
        onPress={flow.submit}
      />
    </>
  );

  return (
    <Screen title={strings.forms.oneForm} footer={footer}>
      <View style={styles.page}>
        <FormSurround form={form}>
          {form.submission && <Notice text={hasDraft ? words.notResubmitted : words.mayResubmit} />}
          {refusal?.code === "invalid" && <Notice tone="caution" text={refusal.message} />}
          {form.fields.map((field, position) => (
            <BoundQuestion
              key={field.key}
              {...{ control, field, onEdited }}
              name={nameAt(position)}
              disabled={flow.stage !== "editing"}
            />
          ))}
          {form.requiresSignature && <AppText tone="secondary">{words.willSign}</AppText>}
        </FormSurround>
      </View>
      {(form.requiresSignature || isSigning) && (
        <LateSignaturePad isOpen={isSigning} onSigned={flow.sign} onClose={flow.stopSigning} />
      )}
    </Screen>
  );
}
