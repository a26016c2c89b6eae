// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function FormsScreen(): ReactElement {
  return <Screen title="Forms">{null}</Screen>;
}
