import { zodResolver } from "@hookform/resolvers/zod";
import { passwordResetSchema } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { sendPasswordReset } from "../../api/accounts";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { CodeField, PasswordField } from "../../components/CredentialFields";
import { NewCodeButton } from "../../components/NewCodeButton";
import { Notice } from "../../components/Notice";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import { enterApp } from "../../navigations/enterApp";
import { showToast } from "../../utils/toast";

const { accounts } = strings;

export function NewPasswordForm({ email }: { email: string }): ReactElement {
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email, code: "", password: "" },
  });
  const submit = useSubmit(form, async (reset) => {
    await enterApp(await sendPasswordReset(reset));
    showToast(accounts.forgot.done);
  });
  return (
    <>
      <Notice icon="envelope" text={accounts.forgot.sentTo(email)} />
      <Bound control={form.control} name="code">
        {(field) => <CodeField {...field} />}
      </Bound>
      <Bound control={form.control} name="password">
        {(field) => (
          <PasswordField isNew label={accounts.newPassword} {...field} onSubmitEditing={submit} />
        )}
      </Bound>
      <Button label={accounts.forgot.reset} busy={form.formState.isSubmitting} onPress={submit} />
      <NewCodeButton email={email} />
    </>
  );
}
