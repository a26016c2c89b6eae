// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function TicketDeskScreen(): ReactElement {
  return <Screen title="TicketDesk">{null}</Screen>;
}
