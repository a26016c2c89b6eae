import { useIsFocused } from "@react-navigation/native";
import {
  type ComponentType,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from "react";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { regainFocus } from "../device/focus";
import { NEVER_FOCUSED } from "../device/keys";
import { ModalLayer } from "../device/ModalLayer";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { hasLargeText, space } from "../styles/tokens";
import { carryToastOver } from "../utils/toast";
import { AppText } from "./AppText";
import { styles } from "./BottomSheet.styles";
import { RoundButton } from "./RoundButton";
import { ScrollPage } from "./ScrollPage";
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

function OpenSheet({
  title,
  onClose,
  footer,
  root: Root = Fragment,
  children,
}: BottomSheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => carryToastOver, []);
  useEffect(() => regainFocus, []);
  const [footerHeight, setFooterHeight] = useState(0);
  const header = (
    <View style={[shared.row, styles.header]}>
      <AppText level={2} variant="heading" style={shared.fill}>
        {title}
      </AppText>
      <RoundButton onLight icon="times" label={strings.common.close} onPress={onClose} />
    </View>
  );
  // A tap beside the keyboard is meant for the keyboard, and must not lose what was typed.
  const tapOutside = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  const buttons = footer && (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );
  return (
    <ModalLayer transparent label={title} onClose={onClose}>
      <Root>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          onAccessibilityEscape={onClose}
          style={[styles.backdrop, { paddingTop: top + space.lg }]}
        >
          <Pressable
            aria-hidden
            {...NEVER_FOCUSED}
            onPress={tapOutside}
            style={StyleSheet.absoluteFill}
          />
          <View style={[shared.column, styles.sheet, { paddingBottom: bottom }]}>
            {!hasLargeText && header}
            <ScrollPage>
              {hasLargeText && header}
              <View style={styles.content}>{children}</View>
              {hasLargeText && buttons}
            </ScrollPage>
            {!hasLargeText && buttons}
          </View>
        </KeyboardAvoidingView>
      </Root>
      {/* A modal covers the app's own toasts. */}
      <ToastHost clearance={footerHeight} />
    </ModalLayer>
  );
}

/** Open for as long as it is rendered. It steps aside while an alert or a link covers its screen. */
export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}
