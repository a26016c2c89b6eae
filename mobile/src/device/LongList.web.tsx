import type { ReactElement, Ref } from "react";
import { FlatList } from "react-native";
import type { LongListProps } from "./LongList.types";
import { PullDown } from "./PullDown.web";

/**
 * FlashList reuses rows without reordering them in the page, and a browser's keyboard and screen
 * reader follow the page's order. FlatList keeps it.
 */
export function LongList<Item>(props: LongListProps<Item>): ReactElement {
  const { ref, getItemType: _forPhones, refreshing, onRefresh, ...list } = props;
  return (
    <FlatList
      {...list}
      ref={ref as Ref<FlatList<Item>>}
      initialNumToRender={6}
      windowSize={7}
      scrollEventThrottle={16}
      refreshControl={<PullDown refreshing={refreshing} onRefresh={onRefresh} />}
    />
  );
}
