import { zodResolver } from "@hookform/resolvers/zod";
import { ticketInputSchema } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { createTicket } from "../../api/tickets";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { FileField } from "../../components/FileField";
import { Screen } from "../../components/Screen";
import { TextField } from "../../components/TextField";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { showToast } from "../../utils/toast";

const words = strings.support.tickets;

export function NewTicketScreen({ navigation }: ScreenProps<"NewTicket">): ReactElement {
  const form = useForm({
    resolver: zodResolver(ticketInputSchema),
    defaultValues: { subject: "", text: "", attachmentKey: null },
  });
  const { control, formState } = form;
  const guard = useLeaveGuard(formState.isDirty);
  const send = useSubmit(form, async (input, key) => {
    await createTicket(input, key);
    showToast(words.created);
    guard.leave(() => navigation.popTo("Support"));
  });
  return (
    <Screen
      title={words.add}
      footer={<Button label={words.create} busy={formState.isSubmitting} onPress={send} />}
    >
      <Bound control={control} name="subject">
        {(field) => <TextField {...field} label={words.subject} />}
      </Bound>
      <Bound control={control} name="text">
        {(field) => <TextField {...field} multiline label={words.message} />}
      </Bound>
      <Bound control={control} name="attachmentKey">
        {(field) => (
          <FileField
            {...field}
            value={field.value ?? null}
            accepts="image"
            label={words.screenshot}
            hint={words.screenshotHint}
          />
        )}
      </Bound>
      {guard.sheet}
    </Screen>
  );
}
