import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { shared } from "../styles/shared";
import { hasLargeText } from "../styles/tokens";
import { AppText } from "./AppText";
import { styles } from "./HeaderBand.styles";

/** The band never scrolls away, so a long name must not crowd out the page. */
const TITLE_LINES = hasLargeText ? 3 : 2;

export interface HeaderBandProps {
  title: string;
  subtitle?: string;
  /** The back button or the Nation's logo. */
  leading?: ReactNode;
  /** `RoundButton`s. */
  actions?: ReactNode;
}

export function HeaderBand({ title, subtitle, leading, actions }: HeaderBandProps): ReactElement {
  return (
    <View role="banner" style={[styles.band, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={[shared.column, shared.row, styles.content]}>
        {leading}
        <View style={shared.fill}>
          <AppText level={1} variant="bandTitle" tone="onBrand" numberOfLines={TITLE_LINES}>
            {title}
          </AppText>
          {subtitle && !hasLargeText && (
            <AppText variant="caption" tone="onBrand">
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}
