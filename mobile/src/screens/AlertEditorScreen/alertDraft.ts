import {
  type PostInput,
  postInputSchema,
  type Severity,
  type Zone,
  z,
} from "@tribal-news/contract";
import type { WallTime } from "../../components/DateFields";
import type { Sendable } from "../../hooks/useSending";
import { fromWallTime } from "../../utils/wallTime";

/** Named as the API names them, so that the server's messages land under the right fields. */
export interface AlertDraft extends Sendable {
  isStarted: boolean;
  title: string;
  body: string;
  photos: { key: string; alt: string }[];
  audienceGroupIds: string[] | null;
  alert: { severity: Severity; instructions: string; area: string; expiresAt: WallTime };
}

export const blankAlert = (): AlertDraft => ({
  key: "",
  isStarted: false,
  title: "",
  body: "",
  photos: [],
  audienceGroupIds: [],
  alert: { severity: "warning", instructions: "", area: "", expiresAt: { day: "", time: "" } },
});

export function alertDraftSchema(zone: Zone): z.ZodType<PostInput, AlertDraft> {
  return z.preprocess(({ title, body, photos, audienceGroupIds, alert }: AlertDraft, context) => {
    const expiry =
      alert.severity === "emergency" ? { iso: null } : fromWallTime(alert.expiresAt, zone);
    if ("problem" in expiry) {
      context.addIssue({ code: "custom", path: ["alert", "expiresAt"], message: expiry.problem });
      return z.NEVER;
    }
    return {
      category: "news",
      kind: "alert",
      status: "published",
      title,
      body,
      audienceGroupIds,
      imageKeys: photos.map(({ key }) => key),
      imageAlts: Object.fromEntries(photos.map(({ key, alt }) => [key, alt])),
      alert: { ...alert, area: alert.area.trim() || null, expiresAt: expiry.iso },
    };
  }, postInputSchema);
}
