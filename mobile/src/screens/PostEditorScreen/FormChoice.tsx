import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { managedFormsQuery } from "../../api/managedForms";
import { itemsOf } from "../../api/paged";
import type { BoundField } from "../../components/Bound";
import { OneOfField } from "../../components/ChoiceFields";
import { NotLoaded } from "../../components/NotLoaded";
import { ShowMoreButton } from "../../components/ShowMoreButton";
import { strings } from "../../i18n/en";

const words = strings.editor;

export function FormChoice(field: BoundField<string | null>): ReactElement {
  const query = useInfiniteQuery(managedFormsQuery);
  if (!query.data) return <NotLoaded query={query} />;
  const choices = itemsOf(query.data).map(({ id, title, open }) => ({
    value: id,
    label: title,
    hint: open ? undefined : words.closedForm,
  }));
  return (
    <>
      <OneOfField
        {...field}
        label={words.form}
        hint={choices.length === 0 ? words.noForms : undefined}
        choices={choices}
      />
      <ShowMoreButton query={query} />
    </>
  );
}
