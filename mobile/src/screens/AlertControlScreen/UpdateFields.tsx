import type { AlertState, AlertUpdateInput, Severity } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { Bound } from "../../components/Bound";
import { WallTimeField } from "../../components/DateFields";
import { SeverityField } from "../../components/SeverityField";
import { TextField } from "../../components/TextField";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import { startOf, titleAt } from "../../utils/alertStarts";
import { toWallTime } from "../../utils/wallTime";
import type { UpdateDraft } from "./updateDraft";

const { fields: words, update } = strings.sending;

interface UpdateFieldsProps {
  form: UseFormReturn<UpdateDraft, unknown, AlertUpdateInput>;
  title: string;
  alert: AlertState;
}

export function UpdateFields({ form, title, alert }: UpdateFieldsProps): ReactElement {
  const { control } = form;
  const { zone } = useClock();
  const [newSeverity, newTitle] = useWatch({ control, name: ["severity", "title"] });
  const severity = newSeverity ?? alert.severity;

  function changeSeverity(chosen: Severity): void {
    if (chosen === severity) return;
    const isNew = chosen !== alert.severity;
    // The old advice is cleared, so that an order never leads with "Be ready".
    const typed = form.getValues("instructions")?.replace(alert.instructions, "").trim() ?? "";
    form.setValue("instructions", isNew ? typed : typed || null, { shouldDirty: true });
    const fitting = titleAt(chosen, form.getValues("title") ?? title);
    form.setValue("title", fitting === title ? null : fitting, { shouldDirty: true });
    if (chosen === "emergency") form.setValue("expiresAt", null);
    form.setValue("severity", isNew ? chosen : null, { shouldDirty: true });
  }

  return (
    <>
      <Bound control={control} name="text">
        {(field) => <TextField multiline label={update.text} {...field} />}
      </Bound>
      <SeverityField value={severity} onChange={changeSeverity} />
      <Bound control={control} name="instructions">
        {(field) => (
          <TextField
            {...field}
            multiline
            label={words.instructions}
            hint={
              newSeverity
                ? (field.value && startOf(newTitle ?? title)?.hint) || update.sayAgain
                : undefined
            }
            value={field.value ?? alert.instructions}
          />
        )}
      </Bound>
      <Bound control={control} name="title">
        {(field) => (
          <TextField
            {...field}
            label={words.title}
            hint={newSeverity ? update.checkTitle : undefined}
            value={field.value ?? title}
          />
        )}
      </Bound>
      <Bound control={control} name="area">
        {(field) => <TextField {...field} label={words.area} value={field.value ?? alert.area} />}
      </Bound>
      {severity !== "emergency" && (
        <Bound control={control} name="expiresAt">
          {(field) => (
            <WallTimeField
              {...field}
              label={words.expiry}
              hint={words.expiryHint}
              value={field.value ?? toWallTime(alert.expiresAt, zone)}
            />
          )}
        </Bound>
      )}
    </>
  );
}
