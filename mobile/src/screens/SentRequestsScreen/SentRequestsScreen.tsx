// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function SentRequestsScreen(): ReactElement {
  return <Screen title="SentRequests">{null}</Screen>;
}
