import type { ReactElement } from "react";
import { Icon, type IconName } from "./Icon";
import { styles } from "./RoundButton.styles";
import { Touchable } from "./Touchable";

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** For a white ground. The default suits the header band. */
  onLight?: boolean;
  disabled?: boolean;
}

export function RoundButton({ icon, onLight, ...touchable }: RoundButtonProps): ReactElement {
  return (
    <Touchable
      {...touchable}
      style={[styles.button, onLight && styles.onLight, touchable.disabled && styles.disabled]}
    >
      <Icon name={icon} size={16} tone={onLight ? "brand" : "onBrand"} />
    </Touchable>
  );
}
