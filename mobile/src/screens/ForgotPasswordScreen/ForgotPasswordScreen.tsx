// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function ForgotPasswordScreen(): ReactElement {
  return <Screen title="ForgotPassword">{null}</Screen>;
}
