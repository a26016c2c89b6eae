import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from "react-native";
import { colours, hasLargeText, type Tone } from "../styles/tokens";
import { AppText } from "./AppText";
import { styles } from "./Button.styles";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Look = "filled" | "outlined" | "text" | "danger";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: Look;
  icon?: IconName;
  outlineIcon?: boolean;
  /** For screen readers, when `label` alone would not say which of several this is. */
  spokenLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TONES: Record<Look, Tone> = {
  filled: "onBrand",
  outlined: "brand",
  text: "brand",
  danger: "onBrand",
};

export function Button(props: ButtonProps): ReactElement {
  const { label, look = "filled", icon, busy, disabled } = props;
  const tone = TONES[look];
  return (
    <Touchable
      label={props.spokenLabel ?? label}
      onPress={props.onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[look], disabled && styles.disabled, props.style]}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator color={colours[tone]} />
        </View>
      ) : (
        icon &&
        !hasLargeText && <Icon name={icon} size={16} tone={tone} outline={props.outlineIcon} />
      )}
      <AppText variant="strong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
