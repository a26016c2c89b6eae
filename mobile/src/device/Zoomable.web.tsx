import { type ReactElement, useImperativeHandle, useRef, useState } from "react";
import { type GestureResponderEvent, type NativeTouchEvent, View } from "react-native";
import { doubleTapped, moved, pagesTurned, UNZOOMED } from "../utils/zoom";
import { styles } from "./Zoomable.styles";
import type { ZoomableProps } from "./Zoomable.types";

const DOUBLE_TAP_MILLIS = 300;
const TAP_SLOP = 10;
// Stops the browser from zooming, scrolling or selecting the page under the fingers.
const OWNS_TOUCHES: object = { touchAction: "none", userSelect: "none" };

type Grip = { x: number; y: number; spread: number } | null;

function gripOf([a, b = a]: NativeTouchEvent[]): Grip {
  if (!a || !b) return null;
  const spread = Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY);
  return { x: (a.pageX + b.pageX) / 2, y: (a.pageY + b.pageY) / 2, spread };
}

/** On the browser's own touches, which spares it the download of two libraries. */
export function Zoomable({ framing, onSwipe, ref, children }: ZoomableProps): ReactElement {
  const [zoom, setZoom] = useState(UNZOOMED);
  const grip = useRef<Grip>(null);
  const stroke = useRef({ x: 0, y: 0, wasPinched: false });
  const lastTapAt = useRef(0);
  const move = (factor: number, dx?: number, dy?: number): void =>
    setZoom((now) => moved(now, framing, factor, dx, dy));
  useImperativeHandle(ref, () => ({ by: move }));

  // A finger that lands or lifts moves the grip's centre, which is not a drag.
  const regrip = ({ nativeEvent }: GestureResponderEvent): void =>
    void (grip.current = gripOf(nativeEvent.touches));

  function follow(event: GestureResponderEvent): void {
    const from = grip.current;
    regrip(event);
    const to = grip.current;
    if (!from || !to) return;
    const isPinch = from.spread > 0 && to.spread > 0;
    stroke.current.wasPinched ||= isPinch;
    move(isPinch ? to.spread / from.spread : 1, to.x - from.x, to.y - from.y);
  }

  function release({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
    const { x, y, wasPinched } = stroke.current;
    if (wasPinched) return;
    const step = pagesTurned(zoom, pageX - x);
    if (step !== 0) return onSwipe(step);
    if (Math.hypot(pageX - x, pageY - y) > TAP_SLOP) return;
    const isDouble = timestamp - lastTapAt.current < DOUBLE_TAP_MILLIS;
    lastTapAt.current = isDouble ? 0 : timestamp;
    if (isDouble) setZoom(doubleTapped(zoom, framing));
  }

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        stroke.current = { x: pageX, y: pageY, wasPinched: false };
      }}
      onResponderStart={regrip}
      onResponderEnd={regrip}
      onResponderMove={follow}
      onResponderRelease={release}
      style={[styles.stage, OWNS_TOUCHES]}
    >
      <View style={[styles.photo, { transform }]}>{children}</View>
    </View>
  );
}
