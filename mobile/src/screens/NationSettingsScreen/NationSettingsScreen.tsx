// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function NationSettingsScreen(): ReactElement {
  return <Screen title="NationSettings">{null}</Screen>;
}
