import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { type Group, groupInputSchema } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { messageOf } from "../../api/failure";
import { deleteGroup, saveGroup } from "../../api/groups";
import { AppText } from "../../components/AppText";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { Notice } from "../../components/Notice";
import { TextField } from "../../components/TextField";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";

const words = strings.office.groups;

/** Edits `group`, or makes a new one. */
export function GroupSheet({
  group,
  onClose,
}: {
  group?: Group;
  onClose: () => void;
}): ReactElement {
  const [isRemoving, setRemoving] = useState(false);
  const form = useForm({
    resolver: zodResolver(groupInputSchema),
    defaultValues: { name: group?.name ?? "", description: group?.description ?? "" },
  });
  const submit = useSubmit(form, (input, key) => saveGroup(group?.id, input, key).then(onClose));
  const removal = useMutation({ mutationFn: deleteGroup, onSuccess: onClose });
  const { isSubmitting } = form.formState;

  if (group && isRemoving) {
    return (
      <ConfirmSheet
        isDangerous
        title={words.removeTitle(group.name)}
        confirmLabel={words.remove}
        busy={removal.isPending}
        onConfirm={() => removal.mutate(group.id)}
        onClose={() => setRemoving(false)}
      >
        <AppText>{words.removeNote}</AppText>
        {removal.error && <Notice tone="caution" text={messageOf(removal.error)} />}
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      title={group ? words.edit : words.add}
      confirmLabel={strings.common.save}
      busy={isSubmitting}
      onConfirm={submit}
      onClose={onClose}
    >
      <Bound control={form.control} name="name">
        {(field) => <TextField label={words.name} {...field} />}
      </Bound>
      <Bound control={form.control} name="description">
        {(field) => <TextField label={words.description} {...field} />}
      </Bound>
      {group && !group.builtIn && (
        <Button look="text" icon="trash" label={words.remove} onPress={() => setRemoving(true)} />
      )}
    </ConfirmSheet>
  );
}
