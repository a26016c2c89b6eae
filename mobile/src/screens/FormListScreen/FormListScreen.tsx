// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function FormListScreen(): ReactElement {
  return <Screen title="FormList">{null}</Screen>;
}
