import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { pressKeyProps } from "../device/keys";
import { styles } from "./Touchable.styles";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** What a screen reader says. Left out, it reads the text inside. */
  label?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Whatever can be tapped: large enough for a thumb, and showing the press. */
export function Touchable({
  label,
  role = "button",
  style,
  onPress,
  ...pressable
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(!pressable.disabled && pressKeyProps(role, onPress))}
      {...pressable}
    />
  );
}
