import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import type { LongListProps } from "./LongList.types";

// FlashList would otherwise hold its place, and new top rows would land out of sight.
const FOLLOW_THE_TOP = { disabled: true };

/** A list that keeps only the rows near the screen mounted. */
export function LongList<Item>({ ref, ...list }: LongListProps<Item>): ReactElement {
  return (
    <FlashList
      {...list}
      ref={ref as Ref<FlashListRef<Item>>}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
    />
  );
}
