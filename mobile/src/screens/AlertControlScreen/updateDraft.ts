import {
  type AlertInput,
  type AlertUpdateInput,
  alertUpdateInputSchema,
  type Severity,
  type Zone,
  z,
} from "@tribal-news/contract";
import type { WallTime } from "../../components/DateFields";
import type { Sendable } from "../../hooks/useSending";
import { strings } from "../../i18n/en";
import { titleAt } from "../../utils/alertStarts";
import { fromWallTime } from "../../utils/wallTime";

const { update: words, startingTexts } = strings.sending;

/** Null means untouched. It is not sent, so an old draft cannot undo a colleague's update. */
export interface UpdateDraft extends Sendable {
  text: string;
  severity: Severity | null;
  title: string | null;
  instructions: string | null;
  area: string | null;
  expiresAt: WallTime | null;
}

export const blankUpdate = (): UpdateDraft => ({
  key: "",
  text: "",
  severity: null,
  title: null,
  instructions: null,
  area: null,
  expiresAt: null,
});

/** The update that turns an evacuation alert into an order. Null for any other alert. */
export function orderUpdate(title: string): UpdateDraft | null {
  const orderTitle = titleAt("emergency", title);
  if (orderTitle === title) return null;
  const { instructions } = startingTexts.evacuationOrder;
  return {
    ...blankUpdate(),
    text: words.raised,
    severity: "emergency",
    title: orderTitle,
    instructions,
  };
}

export function updateDraftSchema(zone: Zone): z.ZodType<AlertUpdateInput, UpdateDraft> {
  return z.preprocess((draft: UpdateDraft, context) => {
    const expiry = draft.expiresAt ? fromWallTime(draft.expiresAt, zone) : { iso: undefined };
    if ("problem" in expiry) {
      context.addIssue({ code: "custom", path: ["expiresAt"], message: expiry.problem });
      return z.NEVER;
    }
    return {
      text: draft.text,
      severity: draft.severity ?? undefined,
      title: draft.title ?? undefined,
      instructions: draft.instructions ?? undefined,
      area: draft.area === null ? undefined : draft.area.trim() || null,
      expiresAt: expiry.iso,
    };
  }, alertUpdateInputSchema);
}

/** The alert as it will stand once `update` is sent. */
export function afterUpdate(alert: AlertInput, update: AlertUpdateInput): AlertInput {
  const {
    severity = alert.severity,
    instructions = alert.instructions,
    area = alert.area,
  } = update;
  const { expiresAt = alert.expiresAt } = update;
  return { severity, instructions, area, expiresAt: severity === "emergency" ? null : expiresAt };
}
