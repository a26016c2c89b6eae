import {
  type ComponentType,
  useEffect,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useReducedMotion } from "../hooks/useReducedMotion";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { hasLargeText, space } from "../styles/tokens";
import { carryToastOver } from "../utils/toast";
import { AppText } from "./AppText";
import { styles } from "./BottomSheet.styles";
import { RoundButton } from "./RoundButton";
import { ToastHost } from "./ToastHost";

export interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** The fixed button row. */
  footer?: ReactNode;
  /** Wraps the sheet. A gesture root must sit inside the modal, and above its scrolling. */
  root?: ComponentType<PropsWithChildren>;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function BottomSheet({
  title,
  onClose,
  footer,
  root: Root = Fragment,
  children,
}: BottomSheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => carryToastOver, []);
  const buttons = footer && <View style={styles.footer}>{footer}</View>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <Root>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { paddingTop: top + space.lg }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View style={[shared.column, styles.sheet, { paddingBottom: bottom }]}>
            <View style={[shared.row, styles.header]}>
              <AppText level={2} variant="heading" style={shared.fill}>
                {title}
              </AppText>
              <RoundButton onLight icon="times" label={strings.common.close} onPress={onClose} />
            </View>
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              <View style={styles.content}>{children}</View>
              {hasLargeText && buttons}
            </ScrollView>
            {!hasLargeText && buttons}
          </View>
        </KeyboardAvoidingView>
      </Root>
      {/* A modal covers the app's own toasts. */}
      <ToastHost />
    </Modal>
  );
}
