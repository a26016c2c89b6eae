import { zodResolver } from "@hookform/resolvers/zod";
import {
  FIELD_TYPES,
  type FormField,
  formFieldSchema,
  hasOptions,
  holdsText,
  readNumber,
  z,
} from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { BottomSheet } from "../../components/BottomSheet";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { OneOfField, YesNoField } from "../../components/ChoiceFields";
import { LeaveSheet } from "../../components/LeaveSheet";
import { TextField } from "../../components/TextField";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";

const words = strings.forms.builder;
const TYPE_CHOICES = FIELD_TYPES.map((value) => ({ label: words.types[value], value }));

type TypedField = Omit<FormField, "options" | "maxLength"> & { options: string; maxLength: string };

const typedFieldSchema = z
  .custom<TypedField>()
  .transform(({ options, maxLength, ...field }, context) => {
    const isLimited = holdsText(field.type) && maxLength.trim() !== "";
    const { data, error } = formFieldSchema.safeParse({
      ...field,
      options: hasOptions(field.type)
        ? options.split("\n").filter((line) => line.trim())
        : undefined,
      maxLength: isLimited ? (readNumber(maxLength).value ?? maxLength) : undefined,
    });
    // One box holds all the options, so a fault in any of them shows under it.
    for (const { path, message } of error?.issues ?? []) {
      context.addIssue({ code: "custom", path: path.slice(0, 1), message });
    }
    return data ?? z.NEVER;
  });

interface QuestionSheetProps {
  field: FormField;
  onKeep: (field: FormField) => void;
  onClose: () => void;
}

export function QuestionSheet({ field, onKeep, onClose }: QuestionSheetProps): ReactElement {
  const form = useForm<TypedField, unknown, FormField>({
    resolver: zodResolver(typedFieldSchema),
    defaultValues: {
      ...field,
      options: field.options?.join("\n") ?? "",
      maxLength: String(field.maxLength ?? ""),
    },
  });
  const {
    control,
    formState: { isDirty },
  } = form;
  const type = useWatch({ control, name: "type" });
  const keep = useSubmit(form, async (checked) => onKeep(checked));
  const [isLeaving, setLeaving] = useState(false);

  return (
    <BottomSheet
      title={field.label ? words.editTitle : words.add}
      onClose={isDirty ? () => setLeaving(true) : onClose}
      footer={<Button label={strings.common.done} onPress={keep} />}
    >
      <Bound control={control} name="label">
        {(input) => <TextField {...input} label={words.label} />}
      </Bound>
      <Bound control={control} name="required">
        {(input) => <YesNoField {...input} label={words.required} />}
      </Bound>
      <Bound control={control} name="type">
        {(input) => <OneOfField {...input} label={words.type} choices={TYPE_CHOICES} />}
      </Bound>
      {hasOptions(type) && (
        <Bound control={control} name="options">
          {(input) => (
            <TextField {...input} multiline label={words.options} hint={words.optionsHint} />
          )}
        </Bound>
      )}
      {holdsText(type) && (
        <Bound control={control} name="maxLength">
          {(input) => (
            <TextField
              {...input}
              inputMode="numeric"
              label={words.maxLength}
              hint={words.maxLengthHint}
            />
          )}
        </Bound>
      )}
      {isLeaving && <LeaveSheet onLeave={onClose} onStay={() => setLeaving(false)} />}
    </BottomSheet>
  );
}
