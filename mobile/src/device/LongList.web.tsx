import type { ReactElement, Ref } from "react";
import { FlatList, ScrollView, type ScrollViewProps } from "react-native";
import type { LongListProps } from "./LongList.types";
import { PullDown } from "./PullDown.web";

// A last scroll event comes 100 ms late. From a screen that has been covered by then it reports the
// top, and the list would unmount the rows that the reader comes back to.
const renderScroller = ({
  onScroll,
  ...scroller
}: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <ScrollView
    {...scroller}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
  />
);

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
      renderScrollComponent={renderScroller}
      refreshControl={<PullDown refreshing={refreshing} onRefresh={onRefresh} />}
    />
  );
}
