import { zodResolver } from "@hookform/resolvers/zod";
import { registrationSchema } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { sendRegistration } from "../../api/accounts";
import { AppText } from "../../components/AppText";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { EmailField, PasswordField } from "../../components/CredentialFields";
import { Screen } from "../../components/Screen";
import { TextField } from "../../components/TextField";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { useSignInDraft } from "../../store/signInDraft";

const { accounts } = strings;
const words = accounts.register;

export function RegisterScreen({ navigation }: ScreenProps<"Register">): ReactElement {
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { name: "", email: useSignInDraft((draft) => draft.email), password: "" },
  });

  function openVerify(email: string, password: string): void {
    useSignInDraft.setState({ email, password });
    navigation.navigate("Verify");
  }

  const submit = useSubmit(form, async (registration) => {
    await sendRegistration(registration);
    openVerify(registration.email, registration.password);
  });

  return (
    <Screen title={words.title}>
      <AppText>{words.lead}</AppText>
      <Bound control={form.control} name="name">
        {(field) => (
          <TextField
            label={accounts.name}
            hint={words.nameHint}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            {...field}
          />
        )}
      </Bound>
      <Bound control={form.control} name="email">
        {(field) => <EmailField {...field} />}
      </Bound>
      <Bound control={form.control} name="password">
        {(field) => <PasswordField isNew {...field} onSubmitEditing={submit} />}
      </Bound>
      <Button label={words.send} busy={form.formState.isSubmitting} onPress={submit} />
      <Button
        look="text"
        label={words.haveCode}
        onPress={() => openVerify(form.getValues("email"), "")}
      />
    </Screen>
  );
}
