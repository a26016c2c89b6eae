import { type Category, isJobOpen, type Post } from "@tribal-news/contract";
import type { PillProps } from "../components/Pill";
import { strings } from "../i18n/en";
import { audienceOf, kindOf } from "./postWords";
import type { Clock } from "./when";

const { feed } = strings;

const LOOKS: Record<Category, Omit<PillProps, "label">> = {
  news: { tone: "news", icon: "newspaper" },
  event: { tone: "event", icon: "calendar-alt" },
  job: { tone: "job", icon: "briefcase" },
  document: { tone: "caution", icon: "file-alt" },
  form: { tone: "brand", icon: "clipboard-list" },
};

/** A post's type, what has changed about it, and who it is for. */
export function postPills(post: Post, clock: Clock): PillProps[] {
  const pills: PillProps[] = [{ ...LOOKS[post.category], label: kindOf(post) }];
  if (post.cancelled) pills.push({ label: feed.cancelled, tone: "emergency" });
  else if (post.previousEventStart) pills.push({ label: feed.moved, tone: "caution" });
  if (!isJobOpen(post.jobClosesAt, clock.now, clock.zone)) pills.push({ label: feed.closed });
  if (post.audienceNames.length > 0) pills.push({ label: audienceOf(post), icon: "lock" });
  return pills;
}
