import type { ReactElement } from "react";
import { NotLoaded, type PendingQuery } from "./NotLoaded";
import { Screen } from "./Screen";

interface NotLoadedScreenProps {
  title: string;
  query: PendingQuery;
}

/** Stands in for a screen that has nothing to show until its query answers. */
export function NotLoadedScreen({ title, query }: NotLoadedScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <NotLoaded query={query} />
    </Screen>
  );
}
