// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function PostDetailScreen(): ReactElement {
  return <Screen title="PostDetail">{null}</Screen>;
}
