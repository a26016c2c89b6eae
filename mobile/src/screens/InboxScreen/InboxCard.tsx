import type { InboxItem } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { isUnread } from "../../api/notifications";
import { AppText } from "../../components/AppText";
import { Pill, type PillProps } from "../../components/Pill";
import { Touchable } from "../../components/Touchable";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import { shared } from "../../styles/shared";
import { standingPill } from "../../utils/standingPill";
import { capitalised } from "../../utils/text";
import { formatAgo } from "../../utils/when";
import { styles } from "./InboxScreen.styles";

const words = strings.inbox;

function kindOf({ alert, topic }: InboxItem): PillProps {
  if (!alert) return { label: strings.accounts.me.topics[topic] };
  if (!alert.latest) return { label: words.overtaken, icon: "history" };
  // No tick, since a withdrawal does not say that anyone is safe.
  if (!alert.inEffect) return { label: words.ended };
  return standingPill({ severity: alert.severity, ending: null });
}

interface InboxCardProps {
  item: InboxItem;
  onPress: () => void;
}

export function InboxCard({ item, onPress }: InboxCardProps): ReactElement {
  const when = capitalised(formatAgo(item.sentAt, useClock()));
  const kind = kindOf(item);
  const unread = isUnread(item);
  const label = [item.title, unread && words.unread, kind.label, when, item.body];
  return (
    <Touchable
      label={label.filter(Boolean).join(", ")}
      onPress={onPress}
      style={[shared.card, shared.tightStack, unread && styles.unread]}
    >
      <View style={shared.wrap}>
        <Pill {...kind} />
        {unread && <Pill label={words.unread} tone="brand" />}
      </View>
      <AppText variant="strong">{item.title}</AppText>
      {item.body ? <AppText tone="secondary">{item.body}</AppText> : null}
      <AppText variant="small" tone="secondary">
        {when}
      </AppText>
    </Touchable>
  );
}
