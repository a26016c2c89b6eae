// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function FeedScreen(): ReactElement {
  return <Screen title="Feed">{null}</Screen>;
}
