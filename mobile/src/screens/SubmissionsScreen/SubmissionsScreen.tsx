// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function SubmissionsScreen(): ReactElement {
  return <Screen title="Submissions">{null}</Screen>;
}
