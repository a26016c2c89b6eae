// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function ConsoleScreen(): ReactElement {
  return <Screen title="Console">{null}</Screen>;
}
