import { asReader } from "./tokens";
import { exchange } from "./transport";

/** An event in the iCalendar format. */
export async function fetchEventFile(postId: string): Promise<string> {
  const { calendar } = await asReader((headers) =>
    exchange<{ calendar: string }>({
      url: `/posts/${postId}/event.ics`,
      headers,
      // `exchange` takes whatever is not an object for a Wi-Fi sign-in page.
      transformResponse: (text: string): unknown =>
        text.startsWith("BEGIN:VCALENDAR") ? { calendar: text } : JSON.parse(text),
    }),
  );
  return calendar;
}
