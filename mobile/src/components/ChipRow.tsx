import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { arrowKeyProps } from "../device/keys";
import { shared } from "../styles/shared";
import { Chip } from "./Chip";
import { styles } from "./ChipRow.styles";
import type { Choice } from "./ChoiceRow";

export interface SwitcherProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipRow<Value>({
  label,
  choices,
  value,
  onChange,
}: SwitcherProps<Value>): ReactElement {
  return (
    <View style={styles.band}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={shared.column}
      >
        <View role="tablist" {...arrowKeyProps("moves")} aria-label={label} style={styles.row}>
          {choices.map((choice) => (
            <Chip
              key={choice.label}
              label={choice.label}
              isChosen={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
