import type { ReactElement } from "react";
import {
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
  useController,
} from "react-hook-form";

export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

interface BoundProps<Values extends FieldValues, Name extends Path<Values>, Checked> {
  control: Control<Values, unknown, Checked>;
  name: Name;
  children: (field: BoundField<PathValue<Values, Name>>) => ReactElement;
}

/** Ties any field to a react-hook-form value. */
export function Bound<Values extends FieldValues, Name extends Path<Values>, Checked>({
  control,
  name,
  children,
}: BoundProps<Values, Name, Checked>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return children({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  });
}
