import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { shared } from "../styles/shared";
import { AppText } from "./AppText";

/** What every field takes. `Bound` supplies `value`, `onChange` and `error` from a form. */
export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
  disabled?: boolean;
}

type FieldFrameProps = PropsWithChildren<
  Partial<Pick<FieldProps<unknown>, "label" | "hint" | "error">>
>;

/** The label above an input, and its hint or error below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  return (
    <View style={shared.tightStack}>
      {label ? <AppText variant="strong">{label}</AppText> : null}
      {children}
      {hint ? (
        <AppText variant="small" tone="secondary">
          {hint}
        </AppText>
      ) : null}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="smallStrong" tone="emergency">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
