import { zodResolver } from "@hookform/resolvers/zod";
import { setupSchema } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { sendSetup } from "../../api/accounts";
import { phoneZoneName } from "../../api/community";
import { hasStatus, messageOf } from "../../api/failure";
import { AppText } from "../../components/AppText";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { EmailField, PasswordField } from "../../components/CredentialFields";
import { NationFields } from "../../components/NationFields";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { TextField } from "../../components/TextField";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { returnToSignIn } from "../../navigations/signInFlow";
import { beginSession } from "../../store/account";

const { accounts } = strings;
const words = accounts.setup;

export function SetupScreen({ route, navigation }: ScreenProps<"Setup">): ReactElement {
  const [refusal, setRefusal] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(setupSchema),
    defaultValues: {
      token: route.params?.token ?? "",
      name: "",
      timeZone: phoneZoneName,
      phone: "",
      administrator: { name: "", email: "", password: "" },
    },
  });
  const submit = useSubmit(form, async (setup) => {
    try {
      await beginSession(await sendSetup(setup), false);
      navigation.reset({ index: 1, routes: [{ name: "Tabs" }, { name: "Console" }] });
    } catch (error) {
      if (!hasStatus(error, 403, 409)) throw error;
      setRefusal(messageOf(error));
    }
  });

  return (
    <Screen title={words.title}>
      <AppText>{words.lead}</AppText>
      <AppText level={2} variant="heading">
        {words.nation}
      </AppText>
      <FormProvider {...form}>
        <NationFields />
      </FormProvider>
      <AppText level={2} variant="heading">
        {words.administrator}
      </AppText>
      <Bound control={form.control} name="administrator.name">
        {(field) => <TextField label={accounts.name} autoComplete="name" {...field} />}
      </Bound>
      <Bound control={form.control} name="administrator.email">
        {(field) => <EmailField {...field} />}
      </Bound>
      <Bound control={form.control} name="administrator.password">
        {(field) => <PasswordField isNew {...field} onSubmitEditing={submit} />}
      </Bound>
      {refusal && (
        <Notice tone="caution" text={refusal}>
          <Button look="outlined" label={strings.common.signIn} onPress={returnToSignIn} />
        </Notice>
      )}
      <Button label={words.finish} busy={form.formState.isSubmitting} onPress={submit} />
    </Screen>
  );
}
