import {
  type PropsWithChildren,
  type ReactElement,
  type TouchEvent,
  useRef,
  useState,
} from "react";
import { ActivityIndicator, View } from "react-native";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { colours } from "../styles/tokens";
import { styles } from "./PullDown.styles";

const FULL_PULL = 90;

type PullDownProps = PropsWithChildren<{ refreshing: boolean; onRefresh: () => void }>;

/** Pull to refresh around a scroller. React Native for Web's RefreshControl does nothing. */
export function PullDown({ refreshing, onRefresh, children }: PullDownProps): ReactElement {
  const start = useRef<{ x: number; y: number } | null>(null);
  const [pulled, setPulled] = useState(0);

  function begin({ touches, currentTarget }: TouchEvent): void {
    const finger = touches.item(0);
    const isAtTop = (currentTarget.firstElementChild?.scrollTop ?? 0) <= 0;
    start.current = isAtTop && touches.length === 1 ? { x: finger.pageX, y: finger.pageY } : null;
  }
  function follow({ touches }: TouchEvent): void {
    if (!start.current) return;
    const { pageX, pageY } = touches.item(0);
    // A sideways swipe belongs to the chips or the carousel.
    const down = pageY - start.current.y - Math.abs(pageX - start.current.x);
    setPulled(Math.min(Math.max(down / FULL_PULL, 0), 1));
  }
  function release(): void {
    if (pulled === 1 && !refreshing) onRefresh();
    setPulled(0);
  }

  const shown = refreshing ? 1 : pulled;
  return (
    <div
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
      style={{ display: "flex", flexDirection: "column", flex: 1, minHeight: 0 }}
    >
      {children}
      {shown > 0 && (
        <View style={[shared.card, styles.wheel, { opacity: shown, top: (shown * FULL_PULL) / 4 }]}>
          <ActivityIndicator
            aria-label={strings.common.loading}
            animating={refreshing}
            hidesWhenStopped={false}
            color={colours.brand}
          />
        </View>
      )}
    </div>
  );
}
