import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import {
  audienceSchema,
  type Form,
  type FormField,
  type FormInput,
  formInputSchema,
  z,
} from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { saveForm } from "../../api/managedForms";
import { AudienceField } from "../../components/AudienceField";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { YesNoField } from "../../components/ChoiceFields";
import { Screen } from "../../components/Screen";
import { TextField } from "../../components/TextField";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import { showToast } from "../../utils/toast";
import { QuestionList } from "./QuestionList";

const { builder: words, console: titles } = strings.forms;

const builderSchema = formInputSchema
  .extend({
    // Null until a choice is made, which the audience's own rule then refuses.
    audienceGroupIds: z.preprocess((ids: string[] | null) => ids, audienceSchema),
  })
  .refine(({ fields, requiresSignature }) => fields.length > 0 || requiresSignature, {
    path: ["fields"],
    error: words.needsQuestion,
  });

const BLANK = {
  title: "",
  fields: [],
  requiresSignature: false,
  audienceGroupIds: null,
  open: true,
};

export function Builder({ stored }: { stored?: Form }): ReactElement {
  const { goBack } = useNavigation();
  const form = useForm<z.input<typeof builderSchema>, unknown, FormInput>({
    resolver: zodResolver(builderSchema),
    defaultValues: stored ?? BLANK,
  });
  const { control, formState } = form;
  const guard = useLeaveGuard(formState.isDirty);
  const save = useSubmit(form, async (values, idempotencyKey) => {
    await saveForm(stored?.id, values, idempotencyKey);
    showToast(strings.common.saved);
    guard.leave(goBack);
  });

  return (
    <Screen
      title={stored ? titles.editForm : titles.newForm}
      footer={<Button label={words.save} busy={formState.isSubmitting} onPress={save} />}
    >
      <Bound control={control} name="title">
        {(field) => <TextField {...field} label={words.formTitle} />}
      </Bound>
      <Bound control={control} name="fields">
        {(field) => <QuestionList {...field} value={field.value as FormField[]} />}
      </Bound>
      <Bound control={control} name="requiresSignature">
        {(field) => <YesNoField {...field} label={words.signature} />}
      </Bound>
      <Bound control={control} name="audienceGroupIds">
        {(field) => (
          <AudienceField {...field} label={words.audience} everyoneLabel={words.anyAccount} />
        )}
      </Bound>
      <Bound control={control} name="open">
        {(field) => <YesNoField {...field} label={words.open} hint={words.openHint} />}
      </Bound>
      {guard.sheet}
    </Screen>
  );
}
