import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { itemsOf } from "../../api/paged";
import { sentRequestsQuery } from "../../api/requests";
import { Button } from "../../components/Button";
import { CardList } from "../../components/CardList";
import { ChipRow } from "../../components/ChipRow";
import { LinkCard } from "../../components/LinkCard";
import { Screen } from "../../components/Screen";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { requestPills } from "../../utils/supportPills";
import { formatAgo } from "../../utils/when";

const words = strings.support.requests;

const FILTERS = [
  { label: words.all, value: undefined },
  { label: words.betweenAdministrators, value: true },
] as const;

export function SentRequestsScreen({ navigation }: ScreenProps<"SentRequests">): ReactElement {
  const clock = useClock();
  const [internal, setInternal] = useState<true>();
  const query = useInfiniteQuery(sentRequestsQuery(internal));
  const footer = (
    <Button icon="plus" label={words.add} onPress={() => navigation.navigate("RequestSender")} />
  );
  return (
    <Screen title={words.title} layout="list" footer={footer}>
      <ChipRow label={words.filter} choices={FILTERS} value={internal} onChange={setInternal} />
      <CardList
        query={query}
        items={itemsOf(query.data)}
        empty={{ icon: "file-signature", title: words.noneSent, hint: words.noneSentHint }}
        renderCard={(request) => (
          <LinkCard
            title={request.title}
            detail={words.to(request.recipientName, formatAgo(request.createdAt, clock))}
            pills={requestPills(request)}
            onPress={() => navigation.navigate("Authorization", { id: request.id })}
          />
        )}
      />
    </Screen>
  );
}
