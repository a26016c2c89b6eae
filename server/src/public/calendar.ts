import {
  addDays,
  type Community,
  eventSpan,
  HOUR,
  plainText,
  type Post,
  publicPostUrl,
  SECOND,
} from "@tribal-news/contract";
import { ICalCalendar, type ICalEventData, ICalEventStatus } from "ical-generator";
import { writable } from "./markup";

const DESCRIPTION_LENGTH = 500;
/** SEQUENCE is a 32-bit number, so it counts the seconds from here to the last edit. */
const SEQUENCE_EPOCH = Date.UTC(2020, 0);

function toEvent(post: Post, { zoneRules, publicUrl }: Community): ICalEventData[] {
  const { id, eventStart, eventEnd, allDay, cancelled, editedAt, publishAt, location } = post;
  if (eventStart === null) return [];
  const span = eventSpan({ eventStart, eventEnd, allDay }, zoneRules);
  const isPublic = post.audienceGroupIds.length === 0;
  return [
    {
      id,
      sequence: editedAt
        ? Math.max(1, Math.floor((Date.parse(editedAt) - SEQUENCE_EPOCH) / SECOND))
        : 0,
      stamp: new Date(editedAt ?? publishAt ?? eventStart),
      allDay,
      start: new Date(allDay ? span.firstDay : span.start),
      end: new Date(allDay ? addDays(span.lastDay, 1) : span.end),
      // Some calendars show a cancelled event as if nothing had happened, so the title says it too.
      summary: writable(cancelled ? `Cancelled: ${post.title}` : post.title),
      status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      location: location && writable(location),
      description: writable(plainText(post.body, DESCRIPTION_LENGTH)) || null,
      url: isPublic ? publicPostUrl(publicUrl, id) : `${publicUrl}/app/posts/${id}`,
    },
  ];
}

function toCalendar(posts: Post[], community: Community): ICalCalendar {
  return new ICalCalendar({
    prodId: { company: "Tribal Community News", product: "Events" },
    events: posts.flatMap((post) => toEvent(post, community)),
  });
}

/** One event to add. It has no calendar name, which would make some apps start a new calendar. */
export const eventFile = (post: Post, community: Community): string =>
  `${toCalendar([post], community)}\r\n`;

export const eventsFeed = (posts: Post[], community: Community): string =>
  `${toCalendar(posts, community)
    .name(writable(`${community.name} events`))
    .ttl(HOUR / SECOND)}\r\n`;
