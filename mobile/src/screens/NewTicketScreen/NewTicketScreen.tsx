// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function NewTicketScreen(): ReactElement {
  return <Screen title="NewTicket">{null}</Screen>;
}
