// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function NoticeComposerScreen(): ReactElement {
  return <Screen title="NoticeComposer">{null}</Screen>;
}
