import { alertAdvice, alertStanding, type AlertState } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../context/ClockProvider";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { colours } from "../styles/tokens";
import { lookOf } from "../utils/alertLook";
import { unconfirmedEnd } from "../utils/alertWords";
import { capitalised, dotted } from "../utils/text";
import { formatMoment } from "../utils/when";
import { styles } from "./AlertSummary.styles";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { LinkedText } from "./LinkedText";

const { alerts } = strings;

interface AlertSummaryProps {
  title: string;
  alert: AlertState;
  /** When the server last confirmed this. */
  checkedAt?: number;
}

/** How an alert stands and what to do. Once it has ended, its instructions are no longer shown. */
export function AlertSummary({ title, alert, checkedAt }: AlertSummaryProps): ReactElement {
  const clock = useClock();
  const { ending, expiresAt, area } = alert;
  const { icon, ground, ink, accent } = lookOf(alert);
  const standing = alertStanding(alert);
  const asOf = checkedAt && capitalised(alerts.asOf(formatMoment(checkedAt, clock)));
  const where = [area, asOf].filter(Boolean).join("\n");
  const until =
    unconfirmedEnd(alert, clock) ??
    (!ending && expiresAt ? alerts.until(formatMoment(expiresAt, clock)) : null);
  const advice = ending ? alert.updates.find((update) => update.ending)?.text : alert.instructions;
  return (
    <>
      <View style={[styles.banner, { backgroundColor: ground }]}>
        <View style={[shared.row, styles.standing]}>
          <Icon name={icon} size={14} tone={ink} />
          <AppText variant="smallStrong" tone={ink} style={shared.shrink}>
            {dotted(standing, ending ? alerts.ended : alerts.inEffect).toUpperCase()}
          </AppText>
        </View>
        <AppText level={2} variant="title" tone={ink}>
          {title}
        </AppText>
        {where !== "" && (
          <AppText variant="small" tone={ink}>
            {where}
          </AppText>
        )}
      </View>
      <View style={[styles.advice, { borderColor: colours[accent] }]}>
        <AppText level={3} variant="strong">
          {ending ? alertAdvice(alert) : alerts.whatToDo}
        </AppText>
        {advice ? <LinkedText variant="lead" text={advice} /> : null}
        {until && <AppText variant="smallStrong">{until}</AppText>}
      </View>
    </>
  );
}
