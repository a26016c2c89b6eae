import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import type { Page, Role, User } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { directoryQuery } from "../api/memberships";
import { TextField } from "../components/TextField";
import { strings } from "../i18n/en";
import { useSettledValue } from "./useSettledValue";

interface PeopleSearch {
  searchField: ReactElement;
  query: UseInfiniteQueryResult<InfiniteData<Page<User>>>;
}

/** A search box, and the people that it finds as it is typed in, of `role` if given. */
export function usePeopleSearch(role?: Role): PeopleSearch {
  const [typed, setTyped] = useState("");
  const query = useInfiniteQuery({
    ...directoryQuery(useSettledValue(typed), role),
    placeholderData: keepPreviousData,
  });
  const searchField = (
    <TextField
      label={strings.office.people.search}
      value={typed}
      onChange={setTyped}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
  return { searchField, query };
}
