// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function VerifyScreen(): ReactElement {
  return <Screen title="Verify">{null}</Screen>;
}
