// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function PeopleScreen(): ReactElement {
  return <Screen title="People">{null}</Screen>;
}
