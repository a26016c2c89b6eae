import { MIN_PASSWORD_LENGTH } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { strings } from "../i18n/en";
import type { BoundField } from "./Bound";
import { Button } from "./Button";
import { styles } from "./CredentialFields.styles";
import { TextField, type TextFieldProps } from "./TextField";

const { accounts } = strings;

type CredentialProps = BoundField<string> & Pick<TextFieldProps, "onSubmitEditing" | "ref">;

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

export function EmailField(props: CredentialProps): ReactElement {
  return (
    <TextField
      label={accounts.email}
      inputMode="email"
      autoComplete="email"
      {...AS_TYPED}
      {...props}
    />
  );
}

export function CodeField(props: CredentialProps): ReactElement {
  return (
    <TextField
      label={accounts.code}
      hint={accounts.codeHint}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

interface PasswordFieldProps extends CredentialProps {
  label?: string;
  /** One that is being chosen. */
  isNew?: boolean;
}

export function PasswordField({
  label = accounts.password,
  isNew,
  ...props
}: PasswordFieldProps): ReactElement {
  const [isShown, setShown] = useState(false);
  return (
    <View>
      <TextField
        label={label}
        hint={isNew && !props.error ? accounts.passwordHint(MIN_PASSWORD_LENGTH) : undefined}
        secureTextEntry={!isShown}
        autoComplete={isNew ? "new-password" : "current-password"}
        {...AS_TYPED}
        {...props}
      />
      <Button
        look="text"
        icon={isShown ? "eye-slash" : "eye"}
        label={isShown ? accounts.hidePassword : accounts.showPassword}
        onPress={() => setShown(!isShown)}
        style={styles.reveal}
      />
    </View>
  );
}
