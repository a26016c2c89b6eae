import { useNavigation, useRoute } from "@react-navigation/native";
import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useFrontScreen } from "../hooks/useFrontScreen";
import { strings } from "../i18n/en";
import { useIsOffline } from "../store/connection";
import { shared } from "../styles/shared";
import { hasLargeText, TAB_BAR_HEIGHT } from "../styles/tokens";
import { HeaderBand, type HeaderBandProps } from "./HeaderBand";
import { NationLogo } from "./NationLogo";
import { OfflineBanner } from "./OfflineBanner";
import { RoundButton } from "./RoundButton";
import { styles } from "./Screen.styles";
import { type Reveal, ScrollPage } from "./ScrollPage";

interface ScreenProps extends Omit<HeaderBandProps, "leading"> {
  /**
   * `page` scrolls its children in a padded column. `bleed` scrolls them unpadded, on white. `list`
   * leaves scrolling to a list inside.
   */
  layout?: "page" | "bleed" | "list";
  /** Buttons held at the bottom, above the keyboard. With large text they end the page instead. */
  footer?: ReactNode;
  revealRef?: Ref<Reveal>;
  children: ReactNode;
}

export function Screen({
  layout = "page",
  footer,
  revealRef,
  children,
  ...header
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const state = navigation.getState();
  const isStacked = state?.type === "stack";
  const { bottom, left, right } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  useAnnouncement(isOffline && strings.common.offline);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomBars = (footer ? footerHeight : 0) + (isStacked ? 0 : TAB_BAR_HEIGHT);
  const screen = useFrontScreen(header.title, bottomBars);

  const leading =
    isStacked && state.routes[0]?.key !== key ? (
      <RoundButton icon="arrow-left" label={strings.common.back} onPress={navigation.goBack} />
    ) : (
      <NationLogo />
    );
  const buttons = footer && (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <View style={[shared.column, styles.footerContent]}>{footer}</View>
    </View>
  );
  const footerScrolls = hasLargeText && layout !== "list";
  const insets = { paddingBottom: isStacked ? bottom : 0, paddingLeft: left, paddingRight: right };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room left for that is given back.
      keyboardVerticalOffset={-insets.paddingBottom}
      style={[styles.screen, layout === "bleed" && styles.white]}
    >
      <View ref={screen} style={shared.fill}>
        <HeaderBand {...header} leading={leading} />
        <View role="main" style={[shared.fill, insets]}>
          {isOffline && <OfflineBanner />}
          {layout === "list" ? (
            <View style={shared.fill}>{children}</View>
          ) : (
            <ScrollPage ref={revealRef}>
              <View style={[shared.column, layout === "page" && shared.page]}>{children}</View>
              {footerScrolls && buttons}
            </ScrollPage>
          )}
          {!footerScrolls && buttons}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
