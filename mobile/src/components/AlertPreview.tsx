import type { AlertInput } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../context/ClockProvider";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { standingPill } from "../utils/standingPill";
import { formatMoment } from "../utils/when";
import { AppText } from "./AppText";
import { Pill } from "./Pill";

const words = strings.sending;

/** What an alert is about to say, for a last look. */
export function AlertPreview({ title, alert }: { title: string; alert: AlertInput }): ReactElement {
  const clock = useClock();
  const { severity, instructions, area, expiresAt } = alert;
  return (
    <View style={shared.card}>
      <View style={shared.wrap}>
        <Pill {...standingPill({ severity, ending: null })} />
      </View>
      <AppText variant="heading">{title}</AppText>
      <AppText>{instructions}</AppText>
      <AppText tone="secondary">{area ? words.area(area) : words.noArea}</AppText>
      {expiresAt ? (
        <AppText tone="secondary">{words.until(formatMoment(expiresAt, clock))}</AppText>
      ) : null}
    </View>
  );
}
