// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function SetupScreen(): ReactElement {
  return <Screen title="Setup">{null}</Screen>;
}
