import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { itemsOf } from "../../api/paged";
import { receivedRequestsQuery } from "../../api/requests";
import { CardList } from "../../components/CardList";
import { ChipRow } from "../../components/ChipRow";
import { LinkCard } from "../../components/LinkCard";
import { Screen } from "../../components/Screen";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { requestPills } from "../../utils/supportPills";
import { formatAgo } from "../../utils/when";

const { requests: words, deletedAccount } = strings.support;

const FILTERS = [
  { label: words.all, value: undefined },
  { label: words.status.pending, value: "pending" },
] as const;

export function AuthorizationsScreen({ navigation }: ScreenProps<"Authorizations">): ReactElement {
  const clock = useClock();
  const [status, setStatus] = useState<"pending">();
  const query = useInfiniteQuery(receivedRequestsQuery(status));
  return (
    <Screen title={words.title} layout="list">
      <ChipRow label={words.filter} choices={FILTERS} value={status} onChange={setStatus} />
      <CardList
        query={query}
        items={itemsOf(query.data)}
        empty={{ icon: "file-signature", title: words.none, hint: words.noneHint }}
        renderCard={(request) => (
          <LinkCard
            title={request.title}
            detail={words.from(
              request.senderName ?? deletedAccount,
              formatAgo(request.createdAt, clock),
            )}
            pills={requestPills(request)}
            onPress={() => navigation.navigate("Authorization", { id: request.id })}
          />
        )}
      />
    </Screen>
  );
}
