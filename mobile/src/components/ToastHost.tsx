import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { shared } from "../styles/shared";
import type { ToastOptions } from "../utils/toast";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { styles } from "./ToastHost.styles";
import { Touchable } from "./Touchable";

const ABOVE_BOTTOM_BARS = 84;

function ToastNotice({
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  if (!isVisible) return null;
  const { action, tone } = props;
  return (
    <View role="alert" style={[shared.row, styles.toast, !action && styles.untouchable]}>
      <Icon name={tone === "problem" ? "exclamation-circle" : "info-circle"} tone="onBrand" />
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

const CONFIG: ToastConfig = { notice: ToastNotice };

export function ToastHost(): ReactElement {
  const offset = useSafeAreaInsets().bottom + ABOVE_BOTTOM_BARS;
  return <Toast config={CONFIG} type="notice" position="bottom" bottomOffset={offset} />;
}
