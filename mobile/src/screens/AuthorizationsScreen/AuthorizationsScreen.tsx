// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function AuthorizationsScreen(): ReactElement {
  return <Screen title="Authorizations">{null}</Screen>;
}
