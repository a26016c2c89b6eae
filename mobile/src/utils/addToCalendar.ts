import type { Post } from "@tribal-news/contract";
import { Linking } from "react-native";
import { communityQuery } from "../api/community";
import { CallFailure } from "../api/failure";
import { serverCache } from "../api/serverCache";
import { putInCalendar } from "../device/calendar";
import { strings } from "../i18n/en";
import { showToast } from "./toast";

const words = strings.media.calendar;
const beingAdded = new Set<string>();

/** The press handler of "Add to calendar". It says how it went in a toast, and never throws. */
export async function addToCalendar(post: Post): Promise<void> {
  const { id, eventStart } = post;
  // A second tap would look for the entry before the first had made it.
  if (eventStart === null || beingAdded.has(id)) return;
  beingAdded.add(id);
  try {
    const { zoneRules } = await serverCache.ensureQueryData(communityQuery);
    const outcome = await putInCalendar({ ...post, eventStart }, zoneRules);
    const settings = { label: words.openSettings, onPress: () => void Linking.openSettings() };
    showToast(words[outcome], {
      tone: outcome === "denied" || outcome === "noCalendar" ? "problem" : "plain",
      action: outcome === "denied" ? settings : undefined,
    });
  } catch (error) {
    showToast(error instanceof CallFailure ? error.message : words.failed, { tone: "problem" });
  } finally {
    beingAdded.delete(id);
  }
}
