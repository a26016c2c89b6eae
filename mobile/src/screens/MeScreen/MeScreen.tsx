// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function MeScreen(): ReactElement {
  return <Screen title="Me">{null}</Screen>;
}
