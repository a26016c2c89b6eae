// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function PostListScreen(): ReactElement {
  return <Screen title="PostList">{null}</Screen>;
}
