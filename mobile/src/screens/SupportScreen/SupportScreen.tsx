// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function SupportScreen(): ReactElement {
  return <Screen title="Support">{null}</Screen>;
}
