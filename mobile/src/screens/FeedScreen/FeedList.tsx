import { useScrollToTop } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { alertsQuery, type FeedFilter, feedQuery } from "../../api/feed";
import { refreshQueries } from "../../api/serverCache";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { CardList } from "../../components/CardList";
import type { EmptyStateProps } from "../../components/EmptyState";
import { Notice } from "../../components/Notice";
import { PostCard } from "../../components/PostCard";
import { useClock } from "../../context/ClockProvider";
import type { LongListRef } from "../../device/LongList.types";
import { strings } from "../../i18n/en";
import { useIsOffline } from "../../store/connection";
import { useOwner } from "../../store/session";
import { shared } from "../../styles/shared";
import { FeaturedCarousel } from "./FeaturedCarousel";
import { type FeedRow, feedRows, newestIn, searchOnPhone, withMonths } from "./feedRows";
import { styles } from "./FeedScreen.styles";

const { feed } = strings;
/** Scrolled further than this, someone is reading, and new posts must not move the page. */
const READING_OFFSET = 300;

const typeOf = (row: FeedRow): string => row.type;

function renderRow(row: FeedRow): ReactElement {
  if (row.type === "carousel") return <FeaturedCarousel posts={row.posts} />;
  if (row.type === "post") return <PostCard post={row.post} standing={row.standing} />;
  return (
    <AppText level={2} variant="subheading">
      {row.title}
    </AppText>
  );
}

function emptyFor({ q, view }: FeedFilter): EmptyStateProps {
  if (q) return { icon: "search", title: feed.noMatches, hint: feed.noMatchesHint };
  return {
    icon: "newspaper",
    title: view ? feed.emptyViews[view] : feed.empty,
    hint: feed.emptyHint,
  };
}

export function FeedList({
  filter,
  header,
}: {
  filter: FeedFilter;
  header: ReactElement;
}): ReactElement {
  const query = useInfiniteQuery(feedQuery(filter));
  const { data } = query;
  const clock = useClock();
  const list = useRef<LongListRef>(null);
  useScrollToTop(list);

  const viewKey = JSON.stringify([useOwner(), filter]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [viewKey]);
  const [hold, setHold] = useState<{ viewKey: string; until: string | null } | null>(null);
  const until = hold?.viewKey === viewKey && !filter.view ? hold.until : null;
  const newest = newestIn(data);
  const searchesPhone = useIsOffline() && !!filter.q && !data;

  const rows = useMemo(() => {
    const found = searchesPhone ? searchOnPhone(filter) : feedRows(data, until);
    return filter.view === "upcoming" ? withMonths(found, clock) : found;
  }, [searchesPhone, filter, data, until, clock]);

  function followScroll(offset: number): void {
    if (offset < READING_OFFSET) setHold(null);
    else if (hold?.viewKey !== viewKey) setHold({ viewKey, until: newest });
  }

  const refetch = (): Promise<unknown> =>
    Promise.all([query.refetch(), refreshQueries(alertsQuery.queryKey)]);

  return (
    <>
      <CardList
        ref={list}
        query={{ ...query, data: searchesPhone ? rows : data, refetch }}
        items={rows}
        renderCard={renderRow}
        getItemType={typeOf}
        empty={emptyFor(filter)}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
        header={
          <>
            {header}
            {searchesPhone && (
              <View style={[shared.column, shared.inset]}>
                <Notice icon="wifi" text={feed.searchingSaved} />
              </View>
            )}
          </>
        }
      />
      {until && newest && newest > until && (
        <Button
          icon="arrow-up"
          label={feed.newPosts}
          style={styles.newPosts}
          onPress={() => {
            list.current?.scrollToOffset({ offset: 0, animated: false });
            setHold(null);
          }}
        />
      )}
    </>
  );
}
