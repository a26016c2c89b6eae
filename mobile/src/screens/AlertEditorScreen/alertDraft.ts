import {
  type PostInput,
  postInputSchema,
  type Severity,
  type Zone,
  z,
} from "@tribal-news/contract";
import type { WallTime } from "../../components/DateFields";
import type { Sendable } from "../../hooks/useSending";
import { strings } from "../../i18n/en";
import { startOf } from "../../utils/alertStarts";
import { type ChosenPhoto, imageFieldsOf } from "../../utils/chosenPhotos";
import { fromWallTime } from "../../utils/wallTime";
import type { StartingText } from "./StartingTexts";

const { fields, startingTexts } = strings.sending;

/** Named as the API names them, so that the server's messages land under the right fields. */
export interface AlertDraft extends Sendable {
  isStarted: boolean;
  title: string;
  body: string;
  photos: ChosenPhoto[];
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

export function startedAlert({ title, severity, instructions }: StartingText): AlertDraft {
  const blank = blankAlert();
  return { ...blank, isStarted: true, title, alert: { ...blank.alert, severity, instructions } };
}

/** False for a starting text as it came, which can be dropped without a question. */
export function hasOwnWords({ title, body, photos, alert }: AlertDraft): boolean {
  const start = startOf(title) ?? { title: "", instructions: "" };
  const isReworded = title !== start.title || alert.instructions !== start.instructions;
  return isReworded || alert.area !== "" || body !== "" || photos.length > 0;
}

/** These two starting texts tell nobody anything until they name a road or a person. */
export const lacksRoad = (title: string): boolean =>
  title.trim() === startingTexts.roadClosure.title;
export const lacksName = (title: string): boolean =>
  title.trim() === startingTexts.missingPerson.title;

export function alertDraftSchema(zone: Zone): z.ZodType<PostInput, AlertDraft> {
  return z.preprocess(({ title, body, photos, audienceGroupIds, alert }: AlertDraft, context) => {
    if (lacksName(title))
      context.addIssue({ code: "custom", path: ["title"], message: fields.namePerson });
    if (lacksRoad(title) && alert.area.trim() === "")
      context.addIssue({ code: "custom", path: ["alert", "area"], message: fields.nameRoad });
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
      ...imageFieldsOf(photos),
      alert: { ...alert, area: alert.area.trim() || null, expiresAt: expiry.iso },
    };
  }, postInputSchema);
}
