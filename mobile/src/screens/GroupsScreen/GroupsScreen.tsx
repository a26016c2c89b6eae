// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function GroupsScreen(): ReactElement {
  return <Screen title="Groups">{null}</Screen>;
}
