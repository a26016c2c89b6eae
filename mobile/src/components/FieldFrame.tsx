import { type PropsWithChildren, type ReactElement, useRef } from "react";
import { View } from "react-native";
import { shared } from "../styles/shared";
import { AppText } from "./AppText";
import { FieldError } from "./FieldError";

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
  Partial<Pick<FieldProps<unknown>, "label" | "hint" | "error">> & {
    /** Names the hint and the error, for the input to point at. */
    notesId?: string;
  }
>;

/** The label above an input, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  notesId,
  children,
}: FieldFrameProps): ReactElement {
  const frame = useRef<View>(null);
  return (
    <View ref={frame} collapsable={false} style={shared.tightStack}>
      {label ? <AppText variant="strong">{label}</AppText> : null}
      {children}
      {error || hint ? (
        <View id={notesId} style={shared.tightStack}>
          {error ? <FieldError message={error} label={label} frame={frame} /> : null}
          {hint ? (
            <AppText variant="small" tone="secondary">
              {hint}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}
