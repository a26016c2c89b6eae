import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type Ref, useCallback, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { colours } from "../styles/tokens";
import { Button } from "./Button";
import { styles } from "./CardList.styles";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { NotLoaded, type PendingQuery } from "./NotLoaded";

/** The result of `useQuery` or `useInfiniteQuery`. */
export interface ListQuery extends PendingQuery {
  data: unknown;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => unknown;
}

interface CardListProps<Item> extends Pick<FlashListProps<Item>, "getItemType" | "onScroll"> {
  query: ListQuery;
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  /** Shown only after the server has answered with nothing. */
  empty: EmptyStateProps;
  /** Scrolls with the list, and spans the screen. */
  header?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

const idOf = (item: { id: string }): string => item.id;
// FlashList would otherwise hold its place, and new top rows would land out of sight.
const FOLLOW_THE_TOP = { disabled: true };

/** An endless list of cards, with its loading, failed and empty states and pull to refresh. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>): ReactElement {
  const { query, items, renderCard, empty, header, ...list } = props;
  const [isPulled, setPulled] = useState(false);
  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <View style={[shared.column, styles.cell]}>{renderCard(item)}</View>
    ),
    [renderCard],
  );
  const loadMore = (): void => void query.fetchNextPage?.({ cancelRefetch: false });

  async function refresh(): Promise<void> {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={idOf}
      renderItem={renderItem}
      refreshing={isPulled}
      onRefresh={refresh}
      onEndReached={() => query.hasNextPage && !query.isFetchNextPageError && loadMore()}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={[shared.column, styles.cell]}>
          {query.data === undefined ? <NotLoaded query={query} /> : <EmptyState {...empty} />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.end}>
          {query.isFetchingNextPage ? (
            <ActivityIndicator aria-label={strings.common.loading} color={colours.brand} />
          ) : (
            query.hasNextPage && (
              <Button look="text" label={strings.common.showMore} onPress={loadMore} />
            )
          )}
        </View>
      }
    />
  );
}
