import type { ReactElement } from "react";
import { colours, radii, space, TOUCH_TARGET, typography } from "../styles/tokens";
import type { ClockInputProps } from "./ClockInput.types";

export function ClockInput({
  mode,
  label,
  value,
  onChange,
  invalid,
  disabled,
}: ClockInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      disabled={disabled}
      value={value}
      max={mode === "date" ? "2199-12-31" : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: "border-box",
        width: "100%",
        minHeight: TOUCH_TARGET + space.xs,
        padding: `0 ${space.md}px`,
        border: `1px solid ${invalid ? colours.emergency : colours.outline}`,
        borderRadius: radii.control,
        background: colours.surface,
        color: colours.text,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
