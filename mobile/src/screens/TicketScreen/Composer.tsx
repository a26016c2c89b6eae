import { zodResolver } from "@hookform/resolvers/zod";
import { messageInputSchema } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { TextField } from "../../components/TextField";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import { queueErrand } from "../../store/outbox";
import { toastStorageFull } from "../../utils/toast";
import { styles } from "./Composer.styles";

const words = strings.support.tickets;

export function Composer({ ticketId }: { ticketId: string }): ReactElement {
  const form = useForm({ resolver: zodResolver(messageInputSchema), defaultValues: { text: "" } });
  const guard = useLeaveGuard(form.formState.isDirty);
  const send = useSubmit(form, async ({ text }) => {
    // The message is in the outbox even if the phone cannot store it, so the box always empties.
    await queueErrand({ kind: "ticketMessage", ticketId, text }).catch(toastStorageFull);
    form.reset();
  });
  return (
    <>
      <Bound control={form.control} name="text">
        {(field) => (
          <TextField
            {...field}
            multiline
            hidesLabel
            label={words.message}
            placeholder={words.message}
            style={styles.input}
          />
        )}
      </Bound>
      <Button icon="paper-plane" label={words.send} onPress={send} />
      {guard.sheet}
    </>
  );
}
