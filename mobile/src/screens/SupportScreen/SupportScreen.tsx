import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { itemsOf } from "../../api/paged";
import { ownTicketsQuery } from "../../api/tickets";
import { Button } from "../../components/Button";
import { CardList } from "../../components/CardList";
import { LinkCard } from "../../components/LinkCard";
import { Screen } from "../../components/Screen";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { ticketPill } from "../../utils/supportPills";
import { formatAgo } from "../../utils/when";

const words = strings.support.tickets;

export function SupportScreen({ navigation }: ScreenProps<"Support">): ReactElement {
  const clock = useClock();
  const query = useInfiniteQuery(ownTicketsQuery);
  const footer = (
    <Button icon="plus" label={words.add} onPress={() => navigation.navigate("NewTicket")} />
  );
  return (
    <Screen title={words.title} layout="list" footer={footer}>
      <CardList
        query={query}
        items={itemsOf(query.data)}
        empty={{ icon: "life-ring", title: words.none, hint: words.noneHint }}
        renderCard={({ id, subject, status, updatedAt }) => (
          <LinkCard
            title={subject}
            detail={words.updated(formatAgo(updatedAt, clock))}
            pills={[ticketPill(status)]}
            onPress={() => navigation.navigate("Ticket", { id })}
          />
        )}
      />
    </Screen>
  );
}
