import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { alertsQuery } from "../api/feed";
import { useClock } from "../context/ClockProvider";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { hasLargeText } from "../styles/tokens";
import { formatMoment } from "../utils/when";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { styles } from "./OfflineBanner.styles";

export function OfflineBanner(): ReactElement {
  const clock = useClock();
  const checkedAt = useQuery({ ...alertsQuery, enabled: false }).dataUpdatedAt;
  const onPhone = { ...clock, zone: clock.phoneZone };
  return (
    <View role="status" aria-live="polite" style={styles.band}>
      <View style={[shared.column, shared.row, styles.content]}>
        {!hasLargeText && <Icon name="wifi" size={14} tone="onBrand" />}
        <AppText variant="banner" tone="onBrand" style={shared.shrink}>
          <AppText variant="bannerStrong" tone="onBrand">
            {strings.common.offline}
          </AppText>
          {checkedAt > 0 && ` · ${strings.common.lastChecked(formatMoment(checkedAt, onPhone))}`}
        </AppText>
      </View>
    </View>
  );
}
