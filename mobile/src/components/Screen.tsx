import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactElement, ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { strings } from "../i18n/en";
import { useIsOffline } from "../store/connection";
import { shared } from "../styles/shared";
import { hasLargeText } from "../styles/tokens";
import { HeaderBand, type HeaderBandProps } from "./HeaderBand";
import { NationLogo } from "./NationLogo";
import { OfflineBanner } from "./OfflineBanner";
import { RoundButton } from "./RoundButton";
import { styles } from "./Screen.styles";

interface ScreenProps extends Omit<HeaderBandProps, "leading"> {
  /**
   * `page` scrolls its children in a padded column. `bleed` scrolls them unpadded, on white. `list`
   * leaves scrolling to a list inside.
   */
  layout?: "page" | "bleed" | "list";
  /** Buttons held at the bottom, above the keyboard. With large text they end the page instead. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  layout = "page",
  footer,
  scrollRef,
  children,
  ...header
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const state = navigation.getState();
  const isStacked = state?.type === "stack";
  const { bottom, left, right } = useSafeAreaInsets();
  const isOffline = useIsOffline();

  const leading =
    isStacked && state.routes[0]?.key !== key ? (
      <RoundButton icon="arrow-left" label={strings.common.back} onPress={navigation.goBack} />
    ) : (
      <NationLogo />
    );
  const buttons = footer && (
    <View style={styles.footer}>
      <View style={[shared.column, styles.footerContent]}>{footer}</View>
    </View>
  );
  const footerScrolls = hasLargeText && layout !== "list";
  const insets = { paddingBottom: isStacked ? bottom : 0, paddingLeft: left, paddingRight: right };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, layout === "bleed" && styles.white]}
    >
      <HeaderBand {...header} leading={leading} />
      <View role="main" style={[shared.fill, insets]}>
        {isOffline && <OfflineBanner />}
        {layout === "list" ? (
          <View style={shared.fill}>{children}</View>
        ) : (
          <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled">
            <View style={[shared.column, layout === "page" && shared.page]}>{children}</View>
            {footerScrolls && buttons}
          </ScrollView>
        )}
        {!footerScrolls && buttons}
      </View>
    </KeyboardAvoidingView>
  );
}
