import { zodResolver } from "@hookform/resolvers/zod";
import { profileChangeSchema } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { saveProfile } from "../../api/accounts";
import { Bound } from "../../components/Bound";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { TextField } from "../../components/TextField";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";

export function NameSheet({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const form = useForm({ resolver: zodResolver(profileChangeSchema), defaultValues: { name } });
  const submit = useSubmit(form, (change) => saveProfile(change).then(onClose));
  return (
    <ConfirmSheet
      title={strings.accounts.me.editName}
      confirmLabel={strings.common.save}
      busy={form.formState.isSubmitting}
      onConfirm={submit}
      onClose={onClose}
    >
      <Bound control={form.control} name="name">
        {(field) => (
          <TextField
            label={strings.accounts.name}
            autoComplete="name"
            autoCorrect={false}
            onSubmitEditing={submit}
            {...field}
          />
        )}
      </Bound>
    </ConfirmSheet>
  );
}
