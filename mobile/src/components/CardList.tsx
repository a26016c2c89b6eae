import { type ReactElement, useCallback, useEffect, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { LongList } from "../device/LongList";
import type { LongListProps } from "../device/LongList.types";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { colours } from "../styles/tokens";
import { Button } from "./Button";
import { styles } from "./CardList.styles";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { NotLoaded, type PendingQuery } from "./NotLoaded";

/** The result of `useQuery` or `useInfiniteQuery`. */
interface ListQuery extends PendingQuery {
  data: unknown;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

interface CardListProps<Item> extends Pick<
  LongListProps<Item>,
  "ref" | "getItemType" | "onScroll"
> {
  query: ListQuery;
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  /** Shown only after the server has answered with nothing. */
  empty: EmptyStateProps;
  /** Scrolls with the list, and spans the screen. */
  header?: ReactElement;
}

const idOf = (item: { id: string }): string => item.id;

/** An endless list of cards, with its loading, failed and empty states and pull to refresh. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>): ReactElement {
  const { query, items, renderCard, empty, header, ...list } = props;
  const [isPulled, setPulled] = useState(false);
  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <View style={[shared.column, shared.inset]}>{renderCard(item)}</View>
    ),
    [renderCard],
  );

  // A list tells of its end only once, and a refresh may be under way just then or cut in afterwards.
  const { fetchNextPage, hasNextPage, isFetching, isFetchNextPageError } = query;
  const lastId = items.at(-1)?.id;
  const [reachedId, setReachedId] = useState<string | undefined | null>(null);
  const isMoreDue = reachedId === lastId && hasNextPage && !isFetching && !isFetchNextPageError;
  useEffect(() => {
    if (isMoreDue) fetchNextPage?.();
  }, [isMoreDue, fetchNextPage, query.data]);

  async function refresh(): Promise<void> {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <LongList
      {...list}
      data={items}
      keyExtractor={idOf}
      renderItem={renderItem}
      refreshing={isPulled}
      onRefresh={refresh}
      onEndReached={() => setReachedId(lastId)}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={[shared.column, shared.inset]}>
          {query.data === undefined ? <NotLoaded query={query} /> : <EmptyState {...empty} />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.end}>
          {query.isFetchingNextPage ? (
            <ActivityIndicator aria-label={strings.common.loading} color={colours.brand} />
          ) : (
            hasNextPage && (
              <Button
                look="text"
                label={strings.common.showMore}
                onPress={() => fetchNextPage?.()}
              />
            )
          )}
        </View>
      }
    />
  );
}
