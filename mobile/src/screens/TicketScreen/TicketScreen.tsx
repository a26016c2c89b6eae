// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function TicketScreen(): ReactElement {
  return <Screen title="Ticket">{null}</Screen>;
}
