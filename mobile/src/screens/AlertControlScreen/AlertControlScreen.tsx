// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function AlertControlScreen(): ReactElement {
  return <Screen title="AlertControl">{null}</Screen>;
}
