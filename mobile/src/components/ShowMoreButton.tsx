import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { strings } from "../i18n/en";
import { Button } from "./Button";

/** Ends a paged list in a sheet or a form, where scrolling loads nothing. */
export function ShowMoreButton({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      look="text"
      label={strings.common.showMore}
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
