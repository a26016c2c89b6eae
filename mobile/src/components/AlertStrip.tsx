import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { alertStanding, type Post } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { alertsQuery } from "../api/feed";
import { useClock } from "../context/ClockProvider";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { hasLargeText } from "../styles/tokens";
import { lookOf } from "../utils/alertLook";
import { unconfirmedEnd } from "../utils/alertWords";
import { dotted } from "../utils/text";
import { formatAgo } from "../utils/when";
import { styles } from "./AlertStrip.styles";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const { alerts } = strings;

function AlertBand({ post, isFirst }: { post: Post; isFirst: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const clock = useClock();
  const { id, title, alert } = post;
  if (!alert) return null;

  const { icon, ground, ink } = lookOf(alert);
  const standing = alertStanding(alert);
  const isCompact = alert.ending !== null || alert.severity === "advisory";
  const age =
    !isCompact &&
    (alert.updates.length > 0 ? alerts.updated : alerts.sent)(formatAgo(alert.updatedAt, clock));
  const doubt = unconfirmedEnd(alert, clock);
  return (
    <Touchable
      label={[`${standing}: ${title}`, age, doubt].filter(Boolean).join(". ")}
      onPress={() => navigation.navigate("PostDetail", { id })}
      style={[styles.band, !isFirst && styles.divided, { backgroundColor: ground }]}
    >
      <View style={[shared.column, shared.row, styles.content]}>
        <Icon name={icon} size={isCompact ? 18 : 22} tone={ink} />
        <View style={shared.fill}>
          {isCompact ? (
            <AppText variant="small" tone={ink}>
              <AppText variant="smallStrong" tone={ink}>{`${standing}: `}</AppText>
              {title}
            </AppText>
          ) : (
            <>
              <AppText variant="caption" tone={ink}>
                {dotted(standing.toUpperCase(), age)}
              </AppText>
              <AppText variant="strong" tone={ink}>
                {title}
              </AppText>
            </>
          )}
          {doubt && (
            <AppText variant="caption" tone={ink}>
              {doubt}
            </AppText>
          )}
        </View>
        {!hasLargeText && <Icon name="chevron-right" size={14} tone={ink} />}
      </View>
    </Touchable>
  );
}

/** In the server's order: by severity, then by latest update, with ended alerts last. */
export function AlertStrip(): ReactElement | null {
  const posts = useQuery(alertsQuery).data;
  if (!posts?.length) return null;
  return (
    <View role="region" aria-label={alerts.strip}>
      {posts.map((post, index) => (
        <AlertBand key={post.id} post={post} isFirst={index === 0} />
      ))}
    </View>
  );
}
