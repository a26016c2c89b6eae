import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";
import PagerView from "react-native-pager-view";
import { space } from "../styles/tokens";
import type { PagerProps } from "./Pager.types";

export function Pager({ pages, index, onIndexChange, height }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const swipedTo = useRef(0);
  useEffect(() => {
    if (index !== swipedTo.current) pager.current?.setPageWithoutAnimation(index);
  }, [index]);
  return (
    <PagerView
      ref={pager}
      style={{ height }}
      pageMargin={space.md}
      onPageSelected={({ nativeEvent }) => onIndexChange((swipedTo.current = nativeEvent.position))}
    >
      {pages.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
