import { useInfiniteQuery } from "@tanstack/react-query";
import type { InboxItem } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { inboxQuery, isUnread, markRead, markReadThrough } from "../../api/notifications";
import { itemsOf } from "../../api/paged";
import { CardList } from "../../components/CardList";
import { Notice } from "../../components/Notice";
import { RoundButton } from "../../components/RoundButton";
import { Screen } from "../../components/Screen";
import { useUnreadCount } from "../../hooks/useUnreadCount";
import { strings } from "../../i18n/en";
import { openTarget } from "../../navigations/openTarget";
import { useUser } from "../../store/session";
import { shared } from "../../styles/shared";
import { toastFailure } from "../../utils/toast";
import { InboxCard } from "./InboxCard";
import { styles } from "./InboxScreen.styles";

const words = strings.inbox;

export function InboxScreen(): ReactElement {
  const query = useInfiniteQuery(inboxQuery);
  const items = itemsOf(query.data);
  const [newest] = items;
  const unread = useUnreadCount();
  const user = useUser();

  function open(item: InboxItem): void {
    if (isUnread(item)) void markRead(item.id);
    if (item.targetId) openTarget(item);
  }

  const markAll = newest && unread > 0 && (
    <RoundButton
      icon="check-double"
      label={words.markAllRead}
      onPress={() => void markReadThrough(newest.id).catch(toastFailure)}
    />
  );
  const guestNote = (
    <View style={[shared.column, styles.note]}>
      <Notice text={words.guestNote} />
    </View>
  );

  return (
    <Screen
      layout="list"
      title={words.title}
      subtitle={unread > 0 ? words.unreadCount(unread) : undefined}
      actions={markAll}
    >
      <CardList
        query={query}
        items={items}
        header={user ? undefined : guestNote}
        empty={{ icon: "bell", title: words.none, hint: words.noneHint }}
        renderCard={(item) => <InboxCard item={item} onPress={() => open(item)} />}
      />
    </Screen>
  );
}
