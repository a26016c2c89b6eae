import { zodResolver } from "@hookform/resolvers/zod";
import { credentialsSchema } from "@tribal-news/contract";
import { type ReactElement, useEffect, useRef } from "react";
import { useForm } from "react-hook-form";
import { type TextInput, View } from "react-native";
import { sendCredentials } from "../../api/accounts";
import { hasStatus, messageOf } from "../../api/failure";
import { AlertStrip } from "../../components/AlertStrip";
import { AppText } from "../../components/AppText";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { YesNoField } from "../../components/ChoiceFields";
import { EmailField, PasswordField } from "../../components/CredentialFields";
import { Screen } from "../../components/Screen";
import { offersStaySignedIn } from "../../device/vault";
import { useCommunity } from "../../hooks/useCommunity";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import { enterApp } from "../../navigations/enterApp";
import type { ScreenProps } from "../../navigations/routes";
import { leaveSignIn } from "../../navigations/signInFlow";
import { continueAsGuest } from "../../store/account";
import { showFirstError } from "../../store/firstError";
import { currentUser } from "../../store/session";
import { clearSignInDraft, useSignInDraft } from "../../store/signInDraft";
import { shared } from "../../styles/shared";

const { accounts, common } = strings;
const words = accounts.signIn;

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const stay = useSignInDraft((draft) => draft.stay);
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: "", password: "" },
  });
  const submit = useSubmit(form, async (credentials) => {
    try {
      await enterApp(await sendCredentials(credentials));
    } catch (error) {
      if (!hasStatus(error, 401, 429)) throw error;
      form.setError("password", { message: messageOf(error) });
      void showFirstError();
    }
  });
  const password = useRef<TextInput>(null);
  const finishEmail = (): unknown =>
    form.getValues("password") ? submit() : password.current?.focus();
  // The next person to hold this phone starts afresh.
  useEffect(() => clearSignInDraft, []);
  // A bookmark or the browser's Forward can lead here.
  useEffect(() => {
    if (currentUser()) navigation.popTo("Tabs");
  }, [navigation]);

  function open(screen: "Register" | "ForgotPassword"): void {
    useSignInDraft.setState({ email: form.getValues("email") });
    navigation.navigate(screen);
  }

  async function browse(): Promise<void> {
    await continueAsGuest();
    leaveSignIn();
  }

  return (
    <Screen layout="bleed" title={useCommunity()?.name ?? common.appName}>
      <AlertStrip />
      <View style={shared.page}>
        <View style={shared.tightStack}>
          <AppText level={2} variant="display">
            {words.title}
          </AppText>
          <AppText tone="secondary">{words.lead}</AppText>
        </View>
        <Bound control={form.control} name="email">
          {(field) => <EmailField {...field} onSubmitEditing={finishEmail} />}
        </Bound>
        <Bound control={form.control} name="password">
          {(field) => <PasswordField {...field} ref={password} onSubmitEditing={submit} />}
        </Bound>
        {offersStaySignedIn && (
          <YesNoField
            label={words.stay}
            hint={words.stayHint}
            value={stay}
            onChange={(isOn) => useSignInDraft.setState({ stay: isOn })}
          />
        )}
        <View style={shared.tightStack}>
          <Button label={common.signIn} busy={form.formState.isSubmitting} onPress={submit} />
          <Button look="text" label={words.forgot} onPress={() => open("ForgotPassword")} />
        </View>
        <View style={shared.rule} />
        <View style={shared.stack}>
          <Button look="outlined" label={words.register} onPress={() => open("Register")} />
          <Button look="outlined" label={words.guest} onPress={browse} />
        </View>
      </View>
    </Screen>
  );
}
