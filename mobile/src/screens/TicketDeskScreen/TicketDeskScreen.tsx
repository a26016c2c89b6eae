import { useInfiniteQuery } from "@tanstack/react-query";
import type { TicketStatus } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { itemsOf } from "../../api/paged";
import { deskQuery } from "../../api/tickets";
import { CardList } from "../../components/CardList";
import { ChipRow } from "../../components/ChipRow";
import { LinkCard } from "../../components/LinkCard";
import { Screen } from "../../components/Screen";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { ticketPill } from "../../utils/supportPills";
import { formatAgo } from "../../utils/when";

const words = strings.support.tickets;

const FILTERS = (["open", "answered", "closed"] as const).map((value) => ({
  label: words.status[value],
  value,
}));

export function TicketDeskScreen({ navigation }: ScreenProps<"TicketDesk">): ReactElement {
  const clock = useClock();
  const [status, setStatus] = useState<TicketStatus>("open");
  const query = useInfiniteQuery(deskQuery(status));
  return (
    <Screen title={words.desk} layout="list">
      <ChipRow label={words.filter} choices={FILTERS} value={status} onChange={setStatus} />
      <CardList
        query={query}
        items={itemsOf(query.data)}
        empty={{ icon: "life-ring", title: words.noneAtDesk, hint: words.noneAtDeskHint }}
        renderCard={(ticket) => (
          <LinkCard
            title={ticket.subject}
            detail={words.byLine(ticket.userName, formatAgo(ticket.updatedAt, clock))}
            pills={[ticketPill(ticket.status)]}
            onPress={() => navigation.navigate("Ticket", { id: ticket.id })}
          />
        )}
      />
    </Screen>
  );
}
