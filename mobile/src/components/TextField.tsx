import { type ReactElement, type Ref, useId } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { describedByProps } from "../device/keys";
import { shared } from "../styles/shared";
import { colours } from "../styles/tokens";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { styles } from "./TextField.styles";

export interface TextFieldProps
  extends
    Omit<FieldProps<string>, "value">,
    Omit<TextInputProps, "value" | "onChange" | "maxLength"> {
  value: string | null | undefined;
  /** Keeps the label for screen readers only, as in a search box with a placeholder. */
  hidesLabel?: boolean;
  ref?: Ref<TextInput>;
}

/** Takes no `maxLength`: cutting pasted text would lose it, so the schema's message says so instead. */
export function TextField(props: TextFieldProps): ReactElement {
  const { label, value, onChange, error, hint, disabled, hidesLabel, style, ...input } = props;
  const notesId = useId();
  return (
    <FieldFrame label={hidesLabel ? undefined : label} hint={hint} error={error} notesId={notesId}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        {...((error || hint) && describedByProps(notesId))}
        value={value ?? ""}
        onChangeText={onChange}
        readOnly={disabled}
        placeholderTextColor={colours.outline}
        style={[
          shared.input,
          styles.text,
          input.multiline && styles.multiline,
          disabled && styles.disabled,
          error ? shared.invalidInput : null,
          style,
        ]}
        {...input}
      />
    </FieldFrame>
  );
}
