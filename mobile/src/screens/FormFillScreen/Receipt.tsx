import { useNavigation } from "@react-navigation/native";
import type { Submission } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { AnswerSheet } from "../../components/AnswerSheet";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { SubmissionStamp } from "../../components/SubmissionStamp";
import { strings } from "../../i18n/en";

interface ReceiptProps {
  submission: Submission;
  onEdit: () => void;
}

export function Receipt({ submission, onEdit }: ReceiptProps): ReactElement {
  const { goBack } = useNavigation();
  const footer = (
    <ButtonRow>
      <Button look="outlined" label={strings.forms.fill.edit} onPress={onEdit} />
      <Button label={strings.common.done} onPress={goBack} />
    </ButtonRow>
  );
  return (
    <Screen title={strings.forms.oneForm} footer={footer}>
      <Notice tone="event" icon="check-circle" text={strings.forms.fill.sent} />
      <AppText level={2} variant="title">
        {submission.formTitle}
      </AppText>
      <SubmissionStamp submission={submission} />
      <AnswerSheet {...submission} />
    </Screen>
  );
}
