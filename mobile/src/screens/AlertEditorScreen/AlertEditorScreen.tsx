// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function AlertEditorScreen(): ReactElement {
  return <Screen title="AlertEditor">{null}</Screen>;
}
