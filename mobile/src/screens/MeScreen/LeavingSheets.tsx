import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { accountDeletionSchema } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { deleteOwnAccount } from "../../api/accounts";
import { AppText } from "../../components/AppText";
import { Bound } from "../../components/Bound";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { PasswordField } from "../../components/CredentialFields";
import { Notice } from "../../components/Notice";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import { signOut } from "../../store/account";
import { showToast, toastFailure } from "../../utils/toast";

const words = strings.accounts.me;

export function SignOutSheet({
  unsent,
  onClose,
}: {
  unsent: number;
  onClose: () => void;
}): ReactElement {
  const { mutate, isPending } = useMutation({ mutationFn: signOut, onError: toastFailure });
  return (
    <ConfirmSheet
      title={words.signOutTitle}
      confirmLabel={unsent > 0 ? words.signOutAnyway : words.signOutNow}
      isDangerous={unsent > 0}
      busy={isPending}
      onConfirm={mutate}
      onClose={onClose}
    >
      {unsent > 0 && (
        <Notice tone="caution" icon="exclamation-triangle" text={words.unsent(unsent)} />
      )}
      <AppText>{words.signOutNote}</AppText>
    </ConfirmSheet>
  );
}

export function DeletionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: { password: "" },
  });
  const submit = useSubmit(form, async (confirmation) => {
    await deleteOwnAccount(confirmation);
    await signOut();
    showToast(words.deleted);
  });
  return (
    <ConfirmSheet
      isDangerous
      title={words.deleteTitle}
      confirmLabel={words.deleteForGood}
      busy={form.formState.isSubmitting}
      onConfirm={submit}
      onClose={onClose}
    >
      <AppText>{words.deleteGoes}</AppText>
      <AppText>{words.deleteStays}</AppText>
      <Bound control={form.control} name="password">
        {(field) => <PasswordField {...field} />}
      </Bound>
    </ConfirmSheet>
  );
}
