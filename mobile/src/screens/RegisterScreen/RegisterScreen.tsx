// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function RegisterScreen(): ReactElement {
  return <Screen title="Register">{null}</Screen>;
}
