import type { ReactElement } from "react";
import { View } from "react-native";
import { arrowKeyProps } from "../device/keys";
import { shared } from "../styles/shared";
import { AppText } from "./AppText";
import type { SwitcherProps } from "./ChipRow";
import { styles } from "./TopTabBar.styles";
import { Touchable } from "./Touchable";

export function TopTabBar<Value>({
  label,
  choices,
  value,
  onChange,
}: SwitcherProps<Value>): ReactElement {
  return (
    <View style={styles.band}>
      <View
        role="tablist"
        {...arrowKeyProps("moves")}
        aria-label={label}
        style={[shared.column, styles.row]}
      >
        {choices.map((choice) => {
          const isChosen = choice.value === value;
          return (
            <Touchable
              key={choice.label}
              role="tab"
              label={choice.label}
              aria-selected={isChosen}
              onPress={() => onChange(choice.value)}
              style={[styles.tab, isChosen && styles.chosen]}
            >
              <AppText
                variant={isChosen ? "strong" : "body"}
                tone={isChosen ? "brand" : "secondary"}
              >
                {choice.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
