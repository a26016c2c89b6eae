import { type ReactElement, useId } from "react";
import { View } from "react-native";
import { describedByProps } from "../device/keys";
import { shared } from "../styles/shared";
import { hasLargeText } from "../styles/tokens";
import { AppText } from "./AppText";
import { styles } from "./ChoiceRow.styles";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface Choice<Value> {
  label: string;
  value: Value;
  hint?: string;
}

type ChoiceRole = "radio" | "checkbox" | "switch";

interface ChoiceRowProps extends Omit<Choice<unknown>, "value"> {
  role: ChoiceRole;
  isOn: boolean;
  onPress: () => void;
  disabled?: boolean;
}

const MARKS: Record<ChoiceRole, [off: IconName, on: IconName]> = {
  radio: ["circle", "dot-circle"],
  checkbox: ["square", "check-square"],
  switch: ["toggle-off", "toggle-on"],
};

const MARK_SIZE = hasLargeText ? 28 : 22;

export function ChoiceRow({
  role,
  label,
  hint,
  isOn,
  onPress,
  disabled,
}: ChoiceRowProps): ReactElement {
  const isSwitch = role === "switch";
  const hintId = useId();
  return (
    <Touchable
      role={role}
      label={label}
      accessibilityHint={hint}
      {...(hint && describedByProps(hintId))}
      aria-checked={isOn}
      disabled={disabled}
      onPress={onPress}
      style={[shared.row, styles.row, isSwitch && styles.markLast]}
    >
      <Icon
        name={MARKS[role][isOn ? 1 : 0]}
        outline={!isOn && !isSwitch}
        size={isSwitch ? 32 : MARK_SIZE}
        tone={isOn && !disabled ? "brand" : "secondary"}
      />
      <View style={shared.fill}>
        <AppText>{label}</AppText>
        {hint ? (
          <AppText id={hintId} variant="small" tone="secondary">
            {hint}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}
