// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function FormBuilderScreen(): ReactElement {
  return <Screen title="FormBuilder">{null}</Screen>;
}
