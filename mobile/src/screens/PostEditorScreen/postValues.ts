import {
  audienceSchema,
  type Category,
  daySchema,
  DEFAULT_TOPICS,
  endOfDay,
  eventSpan,
  fieldMessages,
  type Post,
  type PostInput,
  postInputSchema,
  startOfDay,
  toIso,
  type Topic,
  type Zone,
} from "@tribal-news/contract";
import type { Resolver, UseFormReturn } from "react-hook-form";
import type { Attempts } from "../../api/managedPosts";
import type { WallTime } from "../../components/DateFields";
import { strings } from "../../i18n/en";
import { type ChosenPhoto, imageFieldsOf } from "../../utils/chosenPhotos";
import { fromWallTime, toWallTime } from "../../utils/wallTime";

/** A post as it is typed. Fields of other categories stay, so that switching back loses nothing. */
export interface PostValues {
  category: Category;
  isPressRelease: boolean;
  title: string;
  body: string;
  allDay: boolean;
  eventStart: WallTime;
  eventEnd: WallTime;
  cancelled: boolean;
  location: string;
  jobClosesAt: string;
  formId: string | null;
  photos: ChosenPhoto[];
  documentKey: string | null;
  audienceGroupIds: string[] | null;
  featured: boolean;
  pinned: boolean;
  notify: boolean;
  notifyAgain: boolean;
  /** Null follows the category. */
  topic: Topic | null;
  publishAt: WallTime;
  /** Kept with the text, so that a retry stores nothing twice even after the app was killed. */
  attempts: Attempts | null;
  /** A save went unanswered, and may have landed. */
  isUnconfirmed: boolean;
}

export type PostForm = UseFormReturn<PostValues, unknown, PostInput>;

function eventEndOf({ eventStart, eventEnd, allDay }: Partial<Post>, zone: Zone): WallTime {
  if (!allDay || !eventStart || !eventEnd) return toWallTime(eventEnd ?? null, zone);
  return { day: eventSpan({ eventStart, eventEnd, allDay }, zone).lastDay, time: "" };
}

export function valuesOf(post: Partial<Post>, zone: Zone): PostValues {
  const { category = "news", topic = null } = post;
  return {
    category,
    isPressRelease: post.kind === "pressRelease",
    title: post.title ?? "",
    body: post.body ?? "",
    allDay: post.allDay ?? false,
    eventStart: toWallTime(post.eventStart ?? null, zone),
    eventEnd: eventEndOf(post, zone),
    cancelled: post.cancelled ?? false,
    location: post.location ?? "",
    jobClosesAt: post.jobClosesAt ?? "",
    formId: post.formId ?? null,
    photos: post.images?.map(({ key, alt }) => ({ key, alt })) ?? [],
    documentKey: post.documentKey ?? null,
    audienceGroupIds: post.audienceGroupIds ?? null,
    featured: post.featured ?? false,
    pinned: post.pinned ?? false,
    notify: post.notify ?? false,
    notifyAgain: false,
    topic: topic === DEFAULT_TOPICS[category] ? null : topic,
    publishAt: toWallTime(post.publishAt ?? null, zone),
    attempts: null,
    isUnconfirmed: false,
  };
}

type Problems = Record<string, string>;
type WholeInput = Required<Omit<PostInput, "alert">>;

/** What the values say, as a draft, and what cannot be read. The contract's rules are checked apart. */
export function readValues(
  values: PostValues,
  zone: Zone,
): { input: WholeInput; problems: Problems } {
  const { category, photos } = values;
  const isEvent = category === "event";
  const problems: Problems = {};

  function instant(name: "eventStart" | "eventEnd" | "publishAt"): string | null {
    const { day, time } = values[name];
    const endsSameDay = name === "eventEnd" && day === "" && time !== "";
    const read = fromWallTime({ day: endsSameDay ? values.eventStart.day : day, time }, zone);
    if ("iso" in read) return read.iso;
    problems[name] = read.problem;
    return null;
  }

  function eventTime(name: "eventStart" | "eventEnd", edge: typeof startOfDay): string | null {
    if (!isEvent) return null;
    if (!values.allDay) return instant(name);
    const { day } = values[name];
    if (daySchema.safeParse(day).success) return toIso(edge(day, zone));
    if (day !== "") problems[name] = strings.editor.wallTime.badDay;
    return null;
  }

  const audience = audienceSchema.safeParse(values.audienceGroupIds);
  for (const { message } of audience.error?.issues ?? []) problems.audienceGroupIds = message;

  const input: WholeInput = {
    status: "draft",
    category,
    kind: category === "news" && values.isPressRelease ? "pressRelease" : "standard",
    title: values.title,
    body: values.body,
    allDay: isEvent && values.allDay,
    eventStart: eventTime("eventStart", startOfDay),
    eventEnd: eventTime("eventEnd", endOfDay),
    cancelled: isEvent && values.cancelled,
    location: ((isEvent || category === "job") && values.location) || null,
    jobClosesAt: (category === "job" && values.jobClosesAt) || null,
    formId: category === "form" ? values.formId : null,
    ...imageFieldsOf(photos),
    documentKey: values.documentKey,
    audienceGroupIds: audience.data ?? [],
    featured: values.featured,
    pinned: values.pinned,
    notify: values.notify,
    topic: values.topic ?? DEFAULT_TOPICS[category],
    publishAt: instant("publishAt"),
  };
  return { input, problems };
}

export function postResolver(zone: Zone): Resolver<PostValues, unknown, PostInput> {
  return (values) => {
    const { input, problems } = readValues(values, zone);
    const { data, error } = postInputSchema.safeParse(input);
    const errors = Object.entries({ ...fieldMessages(error?.issues ?? []), ...problems }).map(
      ([name, message]) => [name.replace(/^image.*/, "photos"), { type: "validate", message }],
    );
    return data && errors.length === 0
      ? { values: data, errors: {} }
      : { values: {}, errors: Object.fromEntries(errors) };
  };
}
