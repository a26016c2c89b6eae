import type { ReactElement, Ref } from "react";
import type { ScrollViewProps } from "react-native";

export interface LongListRef {
  scrollToOffset: (to: { offset: number; animated?: boolean }) => void;
}

export interface LongListProps<Item> extends Pick<
  ScrollViewProps,
  "onScroll" | "keyboardShouldPersistTaps"
> {
  ref?: Ref<LongListRef>;
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (row: { item: Item }) => ReactElement;
  /** A phone reuses a row's views only for another of the same type. */
  getItemType?: (item: Item) => string;
  refreshing: boolean;
  onRefresh: () => void;
  onEndReached: () => void;
  onEndReachedThreshold: number;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement;
}
