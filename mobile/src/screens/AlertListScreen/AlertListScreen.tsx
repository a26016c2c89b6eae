import { useInfiniteQuery } from "@tanstack/react-query";
import type { Post } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { sentAlertsQuery } from "../../api/alerts";
import { itemsOf } from "../../api/paged";
import { Button } from "../../components/Button";
import { CardList } from "../../components/CardList";
import { LinkCard } from "../../components/LinkCard";
import { Screen } from "../../components/Screen";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { lastChangeOf } from "../../utils/alertWords";
import { audienceOf } from "../../utils/postWords";
import { standingPill } from "../../utils/standingPill";

const { list: words, editor } = strings.sending;

export function AlertListScreen({ navigation }: ScreenProps<"AlertList">): ReactElement {
  const clock = useClock();
  const query = useInfiniteQuery(sentAlertsQuery);

  function renderCard(post: Post): ReactElement {
    const { id, title, alert } = post;
    return (
      <LinkCard
        title={title}
        pills={alert ? [standingPill(alert), { label: audienceOf(post) }] : []}
        detail={alert ? lastChangeOf(alert, clock) : undefined}
        onPress={() => navigation.navigate("AlertControl", { id })}
      />
    );
  }

  return (
    <Screen
      layout="list"
      title={words.title}
      footer={
        <Button
          look="danger"
          label={editor.title}
          onPress={() => navigation.navigate("AlertEditor")}
        />
      }
    >
      <CardList
        query={query}
        items={itemsOf(query.data)}
        renderCard={renderCard}
        empty={{ icon: "broadcast-tower", title: words.empty, hint: words.emptyHint }}
      />
    </Screen>
  );
}
