import { Children, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";
import { styles } from "./ButtonRow.styles";

/** Buttons side by side, wrapping when they do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}
