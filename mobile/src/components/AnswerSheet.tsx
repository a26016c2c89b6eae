import { type Answers, answerTo, type FormField } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { AnswerText } from "./AnswerText";
import { AppText } from "./AppText";
import { AttachmentView } from "./AttachmentView";

interface AnswerSheetProps {
  fields: FormField[];
  answers: Answers;
  signatureKey?: string | null;
}

/** Questions with their answers, for reading. */
export function AnswerSheet({ fields, answers, signatureKey }: AnswerSheetProps): ReactElement {
  return (
    <View style={[shared.card, shared.stack]}>
      {fields.map((field) => (
        <View key={field.key} style={shared.tightStack}>
          <AppText variant="strong">{field.label}</AppText>
          <AnswerText field={field} answer={answerTo(field, answers)} />
        </View>
      ))}
      {signatureKey && (
        <View style={shared.tightStack}>
          <AppText variant="strong">{strings.forms.signature}</AppText>
          <AttachmentView mediaKey={signatureKey} label={strings.forms.signature} />
        </View>
      )}
    </View>
  );
}
