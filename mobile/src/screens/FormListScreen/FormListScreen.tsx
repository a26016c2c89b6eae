import { useInfiniteQuery } from "@tanstack/react-query";
import type { ManagedForm } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { managedFormsQuery } from "../../api/managedForms";
import { itemsOf } from "../../api/paged";
import { Button } from "../../components/Button";
import { CardList } from "../../components/CardList";
import { LinkCard } from "../../components/LinkCard";
import type { PillProps } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";

const { forms } = strings;

function pillsFor({ open, unreviewed }: ManagedForm): PillProps[] {
  const state: PillProps = open ? { label: forms.open, tone: "event" } : { label: forms.closed };
  if (unreviewed === 0) return [state];
  return [state, { label: forms.console.toReview(unreviewed), tone: "caution" }];
}

export function FormListScreen({ navigation }: ScreenProps<"FormList">): ReactElement {
  const query = useInfiniteQuery(managedFormsQuery);
  const footer = (
    <Button
      icon="plus"
      label={forms.console.newForm}
      onPress={() => navigation.navigate("FormBuilder")}
    />
  );
  return (
    <Screen title={forms.title} layout="list" footer={footer}>
      <CardList
        query={query}
        items={itemsOf(query.data)}
        empty={{
          icon: "clipboard-list",
          title: forms.console.noForms,
          hint: forms.console.noFormsHint,
        }}
        renderCard={(form) => (
          <LinkCard
            title={form.title}
            detail={forms.size(form.fields.length, form.requiresSignature)}
            pills={pillsFor(form)}
            onPress={() => navigation.navigate("Submissions", { formId: form.id })}
          />
        )}
      />
    </Screen>
  );
}
