// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function FormFillScreen(): ReactElement {
  return <Screen title="FormFill">{null}</Screen>;
}
