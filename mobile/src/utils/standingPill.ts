import { alertStanding, type AlertState } from "@tribal-news/contract";
import { lookOf } from "../components/alertLook";
import type { PillProps } from "../components/Pill";

export function standingPill(alert: Pick<AlertState, "severity" | "ending">): PillProps {
  const { icon, accent, ink } = lookOf(alert);
  return { label: alertStanding(alert), icon, tone: accent, isSolid: ink === "onBrand" };
}
