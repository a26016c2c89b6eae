import type { ReactElement } from "react";
import { View } from "react-native";
import { arrowKeyProps } from "../device/keys";
import { type Choice, ChoiceRow } from "./ChoiceRow";
import { FieldFrame, type FieldProps } from "./FieldFrame";

interface OneOfFieldProps<Value> extends Omit<FieldProps<Value>, "value"> {
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  /** A choice closes the list, so the arrow keys only move through it. */
  choosingCloses?: boolean;
}

export function OneOfField<Value>({
  choices,
  value,
  onChange,
  disabled,
  choosingCloses,
  ...frame
}: OneOfFieldProps<Value>): ReactElement {
  return (
    <FieldFrame {...frame}>
      <View
        role="radiogroup"
        aria-label={frame.label}
        {...arrowKeyProps(choosingCloses ? "moves" : "chooses")}
      >
        {choices.map((choice) => (
          <ChoiceRow
            key={String(choice.value)}
            {...choice}
            role="radio"
            isOn={choice.value === value}
            disabled={disabled}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface ManyOfFieldProps<Value> extends FieldProps<Value[]> {
  choices: readonly Choice<Value>[];
}

export function ManyOfField<Value>({
  choices,
  value,
  onChange,
  disabled,
  ...frame
}: ManyOfFieldProps<Value>): ReactElement {
  const toggle = (chosen: Value): void =>
    onChange(
      value.includes(chosen) ? value.filter((other) => other !== chosen) : [...value, chosen],
    );
  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={frame.label}>
        {choices.map((choice) => (
          <ChoiceRow
            key={String(choice.value)}
            {...choice}
            role="checkbox"
            isOn={value.includes(choice.value)}
            disabled={disabled}
            onPress={() => toggle(choice.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface YesNoFieldProps extends Omit<FieldProps<boolean>, "value"> {
  value: boolean | undefined;
  /** A switch takes effect at once; a checkbox waits for the form's button. */
  role?: "checkbox" | "switch";
}

export function YesNoField({
  role = "checkbox",
  value = false,
  onChange,
  error,
  ...row
}: YesNoFieldProps): ReactElement {
  return (
    <FieldFrame error={error}>
      <ChoiceRow {...row} role={role} isOn={value} onPress={() => onChange(!value)} />
    </FieldFrame>
  );
}
