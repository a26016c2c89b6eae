// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function AuthorizationScreen(): ReactElement {
  return <Screen title="Authorization">{null}</Screen>;
}
