import { type ReactElement, useImperativeHandle } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { doubleTapped, moved, pagesTurned, UNZOOMED } from "../utils/zoom";
import { styles } from "./Zoomable.styles";
import type { ZoomableProps } from "./Zoomable.types";

/** Runs on the UI thread, so the photo follows the fingers however busy JavaScript is. */
export function PinchZoom({ framing, onSwipe, ref, children }: ZoomableProps): ReactElement {
  const zoom = useSharedValue(UNZOOMED);
  const wasPinched = useSharedValue(false);
  useImperativeHandle(ref, () => ({
    by: (factor) => zoom.set(withTiming(moved(zoom.get(), framing, factor))),
  }));

  const pinch = Gesture.Pinch()
    .withTestId("pinch")
    .onStart(() => wasPinched.set(true))
    .onChange(({ scaleChange }) => zoom.set(moved(zoom.get(), framing, scaleChange)));
  const drag = Gesture.Pan()
    .withTestId("drag")
    .averageTouches(true)
    .onBegin(() => wasPinched.set(false))
    .onChange(({ changeX, changeY }) => zoom.set(moved(zoom.get(), framing, 1, changeX, changeY)))
    .onEnd(({ translationX }) => {
      const step = wasPinched.get() ? 0 : pagesTurned(zoom.get(), translationX);
      if (step !== 0) scheduleOnRN(onSwipe, step);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => zoom.set(withTiming(doubleTapped(zoom.get(), framing))));
  const placement = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View collapsable={false} style={styles.stage}>
          <Animated.View testID="zoomed" style={[styles.photo, placement]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
