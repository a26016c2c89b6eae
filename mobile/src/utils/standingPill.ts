import { alertStanding, type AlertState } from "@tribal-news/contract";
import type { PillProps } from "../components/Pill";
import { lookOf } from "./alertLook";

export function standingPill(alert: Pick<AlertState, "severity" | "ending">): PillProps {
  const { icon, accent, ink } = lookOf(alert);
  return { label: alertStanding(alert), icon, tone: accent, isSolid: ink === "onBrand" };
}
