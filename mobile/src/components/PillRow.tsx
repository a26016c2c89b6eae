import type { ReactElement } from "react";
import { View } from "react-native";
import { shared } from "../styles/shared";
import { Pill, type PillProps } from "./Pill";

export function PillRow({ pills }: { pills: PillProps[] }): ReactElement {
  return (
    <View style={shared.wrap}>
      {pills.map((pill, index) => (
        <Pill key={index} {...pill} />
      ))}
    </View>
  );
}
