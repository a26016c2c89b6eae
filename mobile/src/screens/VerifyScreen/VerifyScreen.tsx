import { zodResolver } from "@hookform/resolvers/zod";
import { verificationSchema } from "@tribal-news/contract";
import { type ReactElement, useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { sendVerification } from "../../api/accounts";
import { AppText } from "../../components/AppText";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { CodeField, EmailField, PasswordField } from "../../components/CredentialFields";
import { NewCodeButton } from "../../components/NewCodeButton";
import { Screen } from "../../components/Screen";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import { enterApp } from "../../navigations/enterApp";
import { useSignInDraft } from "../../store/signInDraft";
import { showToast } from "../../utils/toast";

const words = strings.accounts.verify;

export function VerifyScreen(): ReactElement {
  const [{ email, password }] = useState(useSignInDraft.getState);
  // An old phone often closes the app while its owner reads the mail, and the password is gone.
  const isResumed = password === "";
  const form = useForm({
    resolver: zodResolver(verificationSchema),
    defaultValues: { email, password, code: "" },
  });
  const typedEmail = useWatch({ control: form.control, name: "email" });
  const submit = useSubmit(form, async (verification) => {
    await enterApp(await sendVerification(verification));
    showToast(words.welcome);
  });
  useEffect(() => () => useSignInDraft.setState({ password: "" }), []);

  return (
    <Screen title={words.title}>
      <AppText>{isResumed ? words.resumed : words.sentTo(email)}</AppText>
      {isResumed && (
        <>
          <Bound control={form.control} name="email">
            {(field) => <EmailField {...field} />}
          </Bound>
          <Bound control={form.control} name="password">
            {(field) => <PasswordField {...field} />}
          </Bound>
        </>
      )}
      <Bound control={form.control} name="code">
        {(field) => <CodeField {...field} onSubmitEditing={submit} />}
      </Bound>
      <Button label={words.confirm} busy={form.formState.isSubmitting} onPress={submit} />
      <NewCodeButton email={typedEmail} />
    </Screen>
  );
}
