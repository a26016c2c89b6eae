// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function PostEditorScreen(): ReactElement {
  return <Screen title="PostEditor">{null}</Screen>;
}
