import { zodResolver } from "@hookform/resolvers/zod";
import { addressSchema } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { askForResetCode } from "../../api/accounts";
import { AppText } from "../../components/AppText";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { EmailField } from "../../components/CredentialFields";
import { Screen } from "../../components/Screen";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import { useSignInDraft } from "../../store/signInDraft";
import { NewPasswordForm } from "./NewPasswordForm";

const { accounts } = strings;
const words = accounts.forgot;

export function ForgotPasswordScreen(): ReactElement {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues: { email: useSignInDraft((draft) => draft.email) },
  });
  const submit = useSubmit(form, async (address) => {
    await askForResetCode(address);
    setSentTo(address.email);
  });
  const skipSending = form.handleSubmit(({ email }) => setSentTo(email));

  return (
    <Screen title={words.title}>
      {sentTo ? (
        <>
          <NewPasswordForm email={sentTo} />
          <Button look="text" label={words.otherAddress} onPress={() => setSentTo(null)} />
        </>
      ) : (
        <>
          <AppText>{words.lead}</AppText>
          <Bound control={form.control} name="email">
            {(field) => <EmailField {...field} onSubmitEditing={submit} />}
          </Bound>
          <Button label={words.send} busy={form.formState.isSubmitting} onPress={submit} />
          <Button look="text" label={accounts.register.haveCode} onPress={skipSending} />
        </>
      )}
    </Screen>
  );
}
