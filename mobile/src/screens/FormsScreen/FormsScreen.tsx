import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { formsQuery } from "../../api/forms";
import { CardList } from "../../components/CardList";
import { LinkCard } from "../../components/LinkCard";
import { Screen } from "../../components/Screen";
import { TopTabs } from "../../components/TopTabs";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import { useDrafts } from "../../store/drafts";
import { AuthorizationsLink } from "./AuthorizationsLink";
import { LISTS, sortIntoLists } from "./sortIntoLists";

const { forms } = strings;

export function FormsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const isFocused = useIsFocused();
  const query = useQuery({ ...formsQuery, subscribed: isFocused });
  // Out of sight it ignores drafts, or each key typed in a form would redraw these lists.
  useDrafts((state) => isFocused && state);
  const lists = sortIntoLists(query.data ?? [], useDrafts.getState(), useClock());

  const tabs = LISTS.map((name) => ({
    title: forms.lists[name].tab,
    content: (
      <CardList
        query={query}
        items={lists[name]}
        header={name === "available" ? <AuthorizationsLink /> : undefined}
        empty={{ icon: "clipboard-list", ...forms.lists[name] }}
        renderCard={({ id, ...card }) => (
          <LinkCard {...card} onPress={() => navigate("FormFill", { id })} />
        )}
      />
    ),
  }));
  return (
    <Screen title={forms.title} layout="list">
      <TopTabs label={forms.title} tabs={tabs} />
    </Screen>
  );
}
