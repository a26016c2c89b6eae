import { type ReactElement, useEffect, useState } from "react";
import { Animated, View } from "react-native";
import { useReducedMotion } from "../hooks/useReducedMotion";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { styles } from "./Skeletons.styles";

const HALF_PULSE = 700;
const BAR_WIDTHS = ["25%", "85%", "60%"] as const;

export function Skeletons(): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const isStill = useReducedMotion();
  useEffect(() => {
    if (isStill) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: HALF_PULSE, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isStill]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={strings.common.loading}
      style={[shared.stack, { opacity }]}
    >
      {[1, 2, 3].map((card) => (
        <View key={card} style={shared.card}>
          {BAR_WIDTHS.map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}
