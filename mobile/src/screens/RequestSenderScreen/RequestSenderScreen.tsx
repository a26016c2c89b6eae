import { zodResolver } from "@hookform/resolvers/zod";
import { requestInputSchema, z } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { sendRequest } from "../../api/requests";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { YesNoField } from "../../components/ChoiceFields";
import { DocumentField } from "../../components/DocumentField";
import { PersonField } from "../../components/PersonField";
import { Screen } from "../../components/Screen";
import { TextField } from "../../components/TextField";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { showToast } from "../../utils/toast";

const words = strings.support.requests;

const { documentKey, recipientUserId } = requestInputSchema.shape;
// Each is null until it is chosen, which its own rule then refuses.
const senderSchema = requestInputSchema.extend({
  documentKey: z.preprocess((key: string | null) => key, documentKey),
  recipientUserId: z.preprocess((id: string | null) => id, recipientUserId),
});

export function RequestSenderScreen({ navigation }: ScreenProps<"RequestSender">): ReactElement {
  const form = useForm({
    resolver: zodResolver(senderSchema),
    defaultValues: { title: "", documentKey: null, recipientUserId: null, internal: false },
  });
  const { control, formState } = form;
  const role = useWatch({ control, name: "internal" }) ? "admin" : undefined;
  const guard = useLeaveGuard(formState.isDirty);
  const send = useSubmit(form, async (input, key) => {
    await sendRequest(input, key);
    showToast(words.wasSent);
    guard.leave(() => navigation.popTo("SentRequests"));
  });
  return (
    <Screen
      title={words.add}
      footer={<Button label={words.send} busy={formState.isSubmitting} onPress={send} />}
    >
      <Bound control={control} name="title">
        {(field) => <TextField {...field} label={words.titleField} />}
      </Bound>
      <Bound control={control} name="documentKey">
        {(field) => <DocumentField {...field} />}
      </Bound>
      <Bound control={control} name="internal">
        {(field) => <YesNoField {...field} label={words.internalField} />}
      </Bound>
      <Bound control={control} name="recipientUserId">
        {(field) => <PersonField {...field} role={role} label={words.recipient} />}
      </Bound>
      {guard.sheet}
    </Screen>
  );
}
