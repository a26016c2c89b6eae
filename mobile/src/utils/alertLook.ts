import type { AlertEnding, AlertState, Severity } from "@tribal-news/contract";
import type { IconName } from "../components/Icon";
import { colours, type Tone } from "../styles/tokens";

export interface AlertLook {
  /** Each standing has its own shape, so that colour never tells it alone. */
  icon: IconName;
  ground: string;
  /** Text on the ground. */
  ink: Tone;
  /** Borders and marks on white. */
  accent: Tone;
}

const CALM = { ground: colours.hairline, ink: "text", accent: "secondary" } as const;

const LOOKS: Record<Severity | AlertEnding, AlertLook> = {
  emergency: {
    icon: "exclamation-triangle",
    ground: colours.emergency,
    ink: "onBrand",
    accent: "emergency",
  },
  warning: {
    icon: "exclamation-circle",
    ground: colours.caution,
    ink: "onBrand",
    accent: "caution",
  },
  advisory: {
    icon: "info-circle",
    ground: colours.cautionGround,
    ink: "caution",
    accent: "caution",
  },
  allClear: { icon: "check-circle", ...CALM },
  expired: { icon: "clock", ...CALM },
  withdrawn: { icon: "undo", ...CALM },
};

export const lookOf = (alert: Pick<AlertState, "severity" | "ending">): AlertLook =>
  LOOKS[alert.ending ?? alert.severity];
