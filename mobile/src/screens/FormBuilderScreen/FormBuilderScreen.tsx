import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { managedFormQuery } from "../../api/managedForms";
import { NotLoadedScreen } from "../../components/NotLoadedScreen";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { Builder } from "./Builder";

export function FormBuilderScreen({ route }: ScreenProps<"FormBuilder">): ReactElement {
  const id = route.params?.id;
  const query = useQuery({ ...managedFormQuery(id ?? ""), enabled: id !== undefined });
  // A cached copy could be older than a colleague's edit, which saving would then undo.
  if (id && !(query.data && query.isFetchedAfterMount))
    return <NotLoadedScreen title={strings.forms.console.editForm} query={query} />;
  return <Builder key={id} stored={query.data} />;
}
