import type { ReactElement } from "react";
import { shared } from "../styles/shared";
import { AppText } from "./AppText";
import { styles } from "./Chip.styles";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
}

/** One of a row of filters. Its parent has the role `tablist`. */
export function Chip({ label, isChosen, onPress }: ChipProps): ReactElement {
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isChosen}
      onPress={onPress}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      <AppText
        variant={isChosen ? "strong" : "body"}
        tone={isChosen ? "onBrand" : "text"}
        style={shared.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
