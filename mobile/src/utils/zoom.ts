import {
  Animated,
  type GestureResponderHandlers,
  type NativeTouchEvent,
  PanResponder,
} from "react-native";

export interface Size {
  width: number;
  height: number;
}

export interface Zoom {
  handlers: GestureResponderHandlers;
  transform: [
    { translateX: Animated.Value },
    { translateY: Animated.Value },
    { scale: Animated.Value },
  ];
  by(factor: number): void;
}

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MS = 300;
const TAP_SLOP = 10;
const SWIPE_DISTANCE = 60;

const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

function gripOf(touches: NativeTouchEvent[]): { x: number; y: number; spread: number } | null {
  const [a, b = a] = touches;
  if (!a || !b) return null;
  const spread = Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY);
  return { x: (a.pageX + b.pageX) / 2, y: (a.pageY + b.pageY) / 2, spread };
}

/** Pinch, drag and double tap for a `photo` centred on a `stage`. Unzoomed, a swipe turns the page. */
export function createZoom(photo: Size, stage: Size, onSwipe: (step: number) => void): Zoom {
  const [translateX, translateY] = [new Animated.Value(0), new Animated.Value(0)];
  const scale = new Animated.Value(1);
  const view = { x: 0, y: 0, scale: 1 };
  let grip: ReturnType<typeof gripOf> = null;
  let wasPinched = false;
  let lastTap = 0;

  function move(factor: number, dx: number = 0, dy: number = 0): void {
    const next = clamp(view.scale * factor, 1, MAX_SCALE);
    const within = (offset: number, side: keyof Size): number => {
      const slack = Math.max(0, (photo[side] * next - stage[side]) / 2);
      return clamp(offset, -slack, slack);
    };
    view.x = within((view.x * next) / view.scale + dx, "width");
    view.y = within((view.y * next) / view.scale + dy, "height");
    view.scale = next;
    translateX.setValue(view.x);
    translateY.setValue(view.y);
    scale.setValue(view.scale);
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderGrant: () => void (wasPinched = false),
    // A finger that lands or lifts moves the grip's centre, which is not a drag.
    onPanResponderStart: ({ nativeEvent }) => void (grip = gripOf(nativeEvent.touches)),
    onPanResponderEnd: ({ nativeEvent }) => void (grip = gripOf(nativeEvent.touches)),
    onPanResponderMove({ nativeEvent }) {
      const next = gripOf(nativeEvent.touches);
      if (grip && next) {
        const isPinch = grip.spread > 0 && next.spread > 0;
        wasPinched ||= isPinch;
        move(isPinch ? next.spread / grip.spread : 1, next.x - grip.x, next.y - grip.y);
      }
      grip = next;
    },
    onPanResponderRelease(_, { dx, dy }) {
      if (wasPinched) return;
      if (view.scale === 1 && Math.abs(dx) > SWIPE_DISTANCE) return onSwipe(-Math.sign(dx));
      if (Math.hypot(dx, dy) > TAP_SLOP) return;
      const isDouble = Date.now() - lastTap < DOUBLE_TAP_MS;
      lastTap = isDouble ? 0 : Date.now();
      if (isDouble) move(view.scale > 1 ? 0 : DOUBLE_TAP_SCALE);
    },
  });
  return {
    handlers: panHandlers,
    transform: [{ translateX }, { translateY }, { scale }],
    by: move,
  };
}
