import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
} from "react";
import { ScrollView, View } from "react-native";
import { space } from "../styles/tokens";

/** Scrolls a part of the page to the top. Of a part too tall to fit, the `edge` named is shown. */
export type Reveal = (part: View, edge: "start" | "end") => void;

export const RevealContext = createContext<Reveal | null>(null);

/** The scrolling part of a screen or a sheet. */
export function ScrollPage({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<Reveal> }>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const room = useRef(Infinity);
  const reveal = useCallback<Reveal>((part, edge) => {
    if (!content.current) return;
    part.measureLayout(content.current, (_left, top, _width, height) => {
      const overflow = edge === "end" ? Math.max(0, height + 2 * space.md - room.current) : 0;
      scroller.current?.scrollTo({ y: Math.max(0, top - space.md + overflow), animated: false });
    });
  }, []);
  useImperativeHandle(ref, () => reveal, [reveal]);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => (room.current = nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
