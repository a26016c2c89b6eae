import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { Notice } from "../../components/Notice";
import { changedValues } from "../../hooks/useKeptDraft";
import { strings } from "../../i18n/en";
import type { PostForm } from "./postValues";

const words = strings.editor;

interface UnsentNoticeProps {
  form: PostForm;
  busy: boolean;
}

export function UnsentNotice({ form, busy }: UnsentNoticeProps): ReactElement | null {
  const values = useWatch({ control: form.control });
  const [isAsking, setAsking] = useState(false);
  if (Object.keys(changedValues(values, form.formState.defaultValues)).length === 0) return null;

  function discard(): void {
    setAsking(false);
    form.reset();
  }

  const isUnconfirmed = values.isUnconfirmed && !busy;
  return (
    <Notice
      icon="save"
      tone={isUnconfirmed ? "caution" : "brand"}
      text={isUnconfirmed ? words.mayHaveLanded : words.unsent}
    >
      <Button look="text" label={words.discard} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          isDangerous
          title={words.discardTitle}
          confirmLabel={words.discardConfirm}
          onConfirm={discard}
          onClose={() => setAsking(false)}
        >
          <AppText>{words.discardHint}</AppText>
        </ConfirmSheet>
      )}
    </Notice>
  );
}
