import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { sendNotice } from "../../api/notices";
import { AppText } from "../../components/AppText";
import { AudienceField } from "../../components/AudienceField";
import { AudienceReach } from "../../components/AudienceReach";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { OneOfField } from "../../components/ChoiceFields";
import { Notice } from "../../components/Notice";
import { PersonField } from "../../components/PersonField";
import { Screen } from "../../components/Screen";
import { NotSent, SendSheet } from "../../components/SendSheet";
import { TextField } from "../../components/TextField";
import { useSending } from "../../hooks/useSending";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { TOPIC_CHOICES } from "../../utils/choices";
import { showToast } from "../../utils/toast";
import { blankNotice, noticeDraftSchema } from "./noticeDraft";

const { notice: words, fields, message, audience, review } = strings.sending;

const RECIPIENT_CHOICES = [
  { value: false, label: words.many },
  { value: true, label: words.one },
];

export function NoticeComposerScreen({ navigation }: ScreenProps<"NoticeComposer">): ReactElement {
  const [defaultValues] = useState(blankNotice);
  const form = useForm({ resolver: zodResolver(noticeDraftSchema), defaultValues });
  const { control } = form;
  const isForOne = useWatch({ control, name: "isForOne" });
  const person = useController({ control, name: "person" }).field;
  const sending = useSending(form, {
    draftId: "notice",
    deliver: sendNotice,
    onSent() {
      showToast(words.sent);
      if (navigation.isFocused()) navigation.popTo("Console");
    },
  });
  const { reviewed } = sending;

  return (
    <Screen title={words.title} footer={<Button label={review} onPress={sending.review} />}>
      <AppText tone="secondary">{words.about}</AppText>
      {!reviewed && <NotSent failure={sending.failure} />}
      <Bound control={control} name="title">
        {(field) => <TextField label={fields.title} {...field} />}
      </Bound>
      <Bound control={control} name="body">
        {(field) => <TextField multiline label={message} {...field} />}
      </Bound>
      <Bound control={control} name="isForOne">
        {(field) => <OneOfField label={words.recipients} choices={RECIPIENT_CHOICES} {...field} />}
      </Bound>
      {isForOne ? (
        <Bound key="person" control={control} name="userId">
          {(field) => <PersonField label={words.person} kept={person} {...field} />}
        </Bound>
      ) : (
        <Bound key="groups" control={control} name="audienceGroupIds">
          {(field) => <AudienceField label={audience} {...field} />}
        </Bound>
      )}
      <Bound control={control} name="topic">
        {(field) => <OneOfField label={words.topic} choices={TOPIC_CHOICES} {...field} />}
      </Bound>
      {reviewed && (
        <SendSheet title={words.confirm} sendLabel={words.send} sending={sending}>
          {reviewed.userId && person.value ? (
            <Notice icon="user" text={words.onlyPerson(person.value.name, person.value.email)} />
          ) : (
            <AudienceReach groupIds={reviewed.audienceGroupIds} />
          )}
          <AppText variant="strong">{reviewed.title}</AppText>
          <AppText>{reviewed.body}</AppText>
        </SendSheet>
      )}
    </Screen>
  );
}
