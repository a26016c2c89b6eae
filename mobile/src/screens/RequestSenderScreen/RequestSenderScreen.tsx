// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function RequestSenderScreen(): ReactElement {
  return <Screen title="RequestSender">{null}</Screen>;
}
