// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function AlertListScreen(): ReactElement {
  return <Screen title="AlertList">{null}</Screen>;
}
