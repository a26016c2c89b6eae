import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY, eventSpan, toMillis, type Zone } from "@tribal-news/contract";
import * as Calendar from "expo-calendar";
import { Platform } from "react-native";
import { strings } from "../i18n/en";
import type { CalendarOutcome, EventPost } from "./calendar.types";
import { serverAddress } from "./serverAddress";

interface Times {
  startDate: Date;
  endDate: Date;
  allDay: boolean;
  timeZone?: string;
}

function timesOf(post: EventPost, zone: Zone): Times {
  const { start, end, firstDay, lastDay } = eventSpan(post, zone);
  const isAndroid = Platform.OS === "android";
  if (!post.allDay) {
    // An Android entry must name a zone, and one that was all-day still names UTC.
    const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    return { startDate: new Date(start), endDate: new Date(end), allDay: false, timeZone };
  }
  // Android wants UTC midnights, ending after the last day. iOS takes the days of the phone's clock.
  return isAndroid
    ? {
        startDate: new Date(firstDay),
        endDate: new Date(Date.parse(lastDay) + DAY),
        allDay: true,
        timeZone: "UTC",
      }
    : {
        startDate: new Date(`${firstDay}T00:00:00`),
        endDate: new Date(`${lastDay}T23:59:59`),
        allDay: true,
      };
}

/** Android has no default calendar, and iOS may have none either. */
function usualCalendar(writable: Calendar.ExpoCalendar[]): Calendar.ExpoCalendar | undefined {
  if (Platform.OS === "ios" && writable.length > 0) return Calendar.getDefaultCalendarSync();
  const shown = writable.filter(({ isVisible }) => isVisible !== false);
  return shown.find(({ isPrimary }) => isPrimary) ?? shown[0] ?? writable[0];
}

/**
 * The entry is known by the link in its notes, not by a saved id: Android still finds a deleted entry
 * by id, and iOS lists entries under one kind of id but looks them up by another.
 */
async function findEntry(
  calendars: Calendar.ExpoCalendar[],
  postId: string,
  starts: (string | null)[],
): Promise<Calendar.ExpoCalendarEvent | null> {
  for (const start of new Set(starts)) {
    if (start === null) continue;
    const at = toMillis(start);
    const nearby = await Promise.all(
      calendars.map((calendar) => calendar.listEvents(new Date(at - DAY), new Date(at + DAY))),
    );
    const entry = nearby.flat().find(({ notes }) => notes?.includes(postId));
    if (entry) return entry;
  }
  return null;
}

/** Puts an event in the phone's calendar, or brings its one entry there up to date. */
export async function putInCalendar(post: EventPost, zone: Zone): Promise<CalendarOutcome> {
  if (!(await Calendar.requestCalendarPermissions()).granted) return "denied";
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  const writable = calendars.filter(({ allowsModifications }) => allowsModifications);
  const calendar = usualCalendar(writable);
  if (!calendar) return "noCalendar";

  // The body stays out: calendars are copied to their makers' servers, and the post may be restricted.
  const details = {
    title: post.cancelled ? strings.media.calendar.cancelled(post.title) : post.title,
    location: post.location ?? "",
    notes: `${serverAddress()}/app/posts/${post.id}`,
    ...timesOf(post, zone),
  };
  const lastStartKey = `calendar:${post.id}`;
  const starts = [
    post.eventStart,
    post.previousEventStart,
    await AsyncStorage.getItem(lastStartKey),
  ];
  const entry = await findEntry(writable, post.id, starts);
  await (entry ? entry.update(details) : calendar.createEvent(details));
  await AsyncStorage.setItem(lastStartKey, post.eventStart).catch(() => {});
  return entry ? "updated" : "added";
}
