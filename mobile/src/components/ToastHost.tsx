import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { useReducedMotion } from "../hooks/useReducedMotion";
import { shared } from "../styles/shared";
import { hasLargeText, space } from "../styles/tokens";
import { type ToastOptions, useToastClearance } from "../utils/toast";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { styles } from "./ToastHost.styles";
import { Touchable } from "./Touchable";

const AT_ONCE = { type: "timing", duration: 0 } as const;

function ToastNotice({
  text1,
  props,
  isVisible,
  hide,
  marginBottom,
}: ToastConfigParams<ToastOptions> & { marginBottom: number }): ReactElement | null {
  if (!isVisible) return null;
  const { action, tone } = props;
  return (
    <View
      role="alert"
      style={[shared.row, styles.toast, !action && styles.untouchable, { marginBottom }]}
    >
      {!hasLargeText && (
        <Icon name={tone === "problem" ? "exclamation-circle" : "info-circle"} tone="onBrand" />
      )}
      <View style={[shared.fill, shared.wrap, styles.content]}>
        <AppText tone="onBrand" style={shared.shrink}>
          {text1}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <AppText variant="strong" tone="onBrand" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Shows toasts above the buttons of the screen in front, or above a sheet's `clearance`. */
export function ToastHost({ clearance }: { clearance?: number }): ReactElement {
  const ofScreen = useToastClearance();
  const { height } = useWindowDimensions();
  // A margin, since the library fixes its offset as a toast appears and the screen may then change.
  const marginBottom = Math.min(clearance ?? ofScreen, height / 2) + space.sm;
  return (
    <Toast
      type="notice"
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom}
      keyboardOffset={0}
      animationConfig={useReducedMotion() ? AT_ONCE : undefined}
      config={{ notice: (toast) => <ToastNotice {...toast} marginBottom={marginBottom} /> }}
    />
  );
}
