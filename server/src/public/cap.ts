import {
  alertStanding,
  type Community,
  publicPostUrl,
  type Severity,
  toIso,
} from "@tribal-news/contract";
import type { AlertMessage } from "./alertMessages";
import { markup, type Part } from "./markup";

const GRADES: Record<Severity, { urgency: string; severity: string; certainty: string }> = {
  emergency: { urgency: "Immediate", severity: "Extreme", certainty: "Likely" },
  warning: { urgency: "Expected", severity: "Severe", certainty: "Likely" },
  advisory: { urgency: "Expected", severity: "Moderate", certainty: "Likely" },
};

/** CAP allows neither `Z` nor fractions of a second, and writes UTC as `-00:00`. */
const capTime = (iso: string): string => `${iso.slice(0, 19)}-00:00`;

const element = (name: string, text: string | null | undefined | false): Part =>
  text && markup`<${name}>${text}</${name}>`;

const headline = (message: AlertMessage): string => `${alertStanding(message)}: ${message.title}`;

const capUrl = ({ publicUrl }: Community, { postId, id }: AlertMessage): string =>
  `${publicUrl}/public/alerts/${postId}/${id}`;

/** A CAP 1.2 message. `earlier` are the messages of the same alert that it replaces. */
export function capMessage(
  message: AlertMessage,
  earlier: AlertMessage[],
  community: Community,
): string {
  const { id, createdAt, ending, area, expiresAt } = message;
  const sender = new URL(community.publicUrl).host;
  const references = earlier.map((each) => `${sender},${each.id},${capTime(each.createdAt)}`);
  const type = ending === "withdrawn" ? "Cancel" : earlier.length > 0 ? "Update" : "Alert";
  const grade = GRADES[message.severity];
  return markup`<?xml version="1.0" encoding="UTF-8"?>
    <alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
      <identifier>${id}</identifier>
      <sender>${sender}</sender>
      <sent>${capTime(createdAt)}</sent>
      <status>Actual</status>
      <msgType>${type}</msgType>
      <scope>Public</scope>
      ${element("note", ending === "withdrawn" && "Sent in error.")}
      ${element("references", references.join(" "))}
      <info>
        <language>en-CA</language>
        <category>Safety</category>
        <event>${message.title}</event>
        ${element("responseType", ending === "allClear" && "AllClear")}
        <urgency>${ending ? "Past" : grade.urgency}</urgency>
        <severity>${ending === "allClear" ? "Minor" : ending ? "Unknown" : grade.severity}</severity>
        <certainty>${ending === "withdrawn" ? "Unknown" : grade.certainty}</certainty>
        ${element("expires", !ending && expiresAt && capTime(expiresAt))}
        <senderName>${community.name}</senderName>
        <headline>${headline(message)}</headline>
        ${element("description", message.text)}
        ${element("instruction", !ending && message.instructions)}
        <web>${publicPostUrl(community.publicUrl, message.postId)}</web>
        ${element("contact", community.phone)}
        <area><areaDesc>${area ?? community.name}</areaDesc></area>
      </info>
    </alert>`.source;
}

/** The Atom index of CAP messages, newest first. */
export function alertsFeed(messages: AlertMessage[], community: Community): string {
  const { name, publicUrl } = community;
  const newestFirst = messages.toReversed().sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const entries = newestFirst.map(
    (message) => markup`<entry>
      <id>urn:uuid:${message.id}</id>
      <title>${headline(message)}</title>
      <updated>${message.createdAt}</updated>
      <link type="application/cap+xml" href="${capUrl(community, message)}"/>
      <link type="text/html" href="${publicPostUrl(publicUrl, message.postId)}"/>
      ${element("summary", message.text)}
    </entry>`,
  );
  return markup`<?xml version="1.0" encoding="UTF-8"?>
    <feed xmlns="http://www.w3.org/2005/Atom">
      <id>${publicUrl}/public/alerts.atom</id>
      <title>${name} alerts</title>
      <updated>${newestFirst[0]?.createdAt ?? toIso(0)}</updated>
      <author><name>${name}</name></author>
      <link rel="self" type="application/atom+xml" href="${publicUrl}/public/alerts.atom"/>
      <link type="text/html" href="${publicUrl}/public"/>
      ${entries}
    </feed>`.source;
}
