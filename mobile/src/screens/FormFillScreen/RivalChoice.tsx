import { answerTo, type MyForm } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AnswerText } from "../../components/AnswerText";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { strings } from "../../i18n/en";
import { forgetDraft, serverAnswers, useDrafts } from "../../store/drafts";
import { overruleRival } from "../../store/draftSync";
import { shared } from "../../styles/shared";
import { toastFailure } from "../../utils/toast";

const words = strings.forms.rival;

/** Shows where two devices disagree. Both sets of answers are kept until the person chooses. */
export function RivalChoice({ form }: { form: MyForm }): ReactElement {
  const here = useDrafts(({ unsent }) => unsent[form.id]?.answers) ?? {};
  const there = serverAnswers(form) ?? {};
  const differing = form.fields.filter(
    (field) => JSON.stringify(answerTo(field, here)) !== JSON.stringify(answerTo(field, there)),
  );
  const footer = (
    <>
      <Button label={words.keepHere} onPress={() => overruleRival(form).catch(toastFailure)} />
      <Button look="outlined" label={words.keepThere} onPress={() => forgetDraft(form.id)} />
    </>
  );
  return (
    <Screen title={strings.forms.oneForm} footer={footer}>
      <AppText level={2} variant="title">
        {form.title}
      </AppText>
      <Notice tone="caution" icon="exchange-alt" text={words.notice} />
      {differing.map((field) => (
        <View key={field.key} style={shared.card}>
          <AppText variant="strong">{field.label}</AppText>
          {Object.entries({ [words.here]: here, [words.there]: there }).map(([side, answers]) => (
            <View key={side}>
              <AppText variant="smallStrong" tone="secondary">
                {side}
              </AppText>
              <AnswerText field={field} answer={answerTo(field, answers)} />
            </View>
          ))}
        </View>
      ))}
    </Screen>
  );
}
