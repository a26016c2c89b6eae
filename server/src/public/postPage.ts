import {
  alertAdvice,
  alertHeadline,
  alertStanding,
  type AlertState,
  type Community,
  markedTitle,
  type Picture,
  plainText,
  type Post,
  publicPostUrl,
  spokenTime,
  type Zone,
} from "@tribal-news/contract";
import { callLink, layOut, standingOf, toneOf } from "./layout";
import { fromMarkdown, markup, type Part } from "./markup";
import { factsOf, pillsOf, spokenDay } from "./postFacts";

const PREVIEW_LENGTH = 200;

const picture = ({ key, alt, width, height }: Picture, index: number): Part =>
  markup`<p><img src="/media/${key}?width=960" alt="${alt}" width="${width}" height="${height}" loading="${index === 0 ? "eager" : "lazy"}"></p>`;

function postedLine({ publishAt, editedAt }: Post, zone: Zone): Part {
  return markup`<p class="quiet">${publishAt && `Posted ${spokenDay(publishAt, zone)}`}${
    editedAt && ` · edited ${spokenDay(editedAt, zone)}`
  }</p>`;
}

function content(post: Post, community: Community): Part {
  const { id, document, eventStart, cancelled, alert } = post;
  return markup`${fromMarkdown(post.body)}${post.images.map(picture)}
    <p class="actions">
    ${alert && callLink(community)}
    ${document && markup`<a href="/media/${document.key}">Download ${document.name}</a>`}
    ${eventStart && !cancelled && markup`<a href="/posts/${id}/event.ics">Add to calendar</a>`}
    <a href="/app/posts/${id}">Open in the app</a></p>`;
}

function timeline({ updates }: AlertState, zone: Zone): Part {
  const entries = updates.toReversed().map(
    (update) => markup`<li class="${toneOf(update)}">
      <b class="quiet">${spokenTime(update.createdAt, zone)} · ${alertStanding(update)}</b>
      <div class="typed">${update.text}</div></li>`,
  );
  return entries.length > 0 && markup`<h2>Updates</h2><ol class="timeline">${entries}</ol>`;
}

function alertMain(post: Post, alert: AlertState, community: Community): Part {
  const zone = community.zoneRules;
  const until = !alert.ending && alert.expiresAt && ` Until ${spokenTime(alert.expiresAt, zone)}.`;
  const hasMovedOn = alert.ending !== null || alert.updates.length > 0;
  return markup`<div class="band ${toneOf(alert)}"><div class="column">
    <p class="standing">${standingOf(alert)}</p><h1>${post.title}</h1>
    ${alert.area && markup`<p><b>${alert.area}</b></p>`}
    <p>As of ${spokenTime(alert.endedAt ?? alert.updatedAt, zone)}.${until}</p></div></div>
    <div class="column"><div class="card advice ${toneOf(alert)}">
    ${!alert.ending && markup`<h2>What to do</h2>`}<div class="typed">${alertAdvice(alert)}</div></div>
    ${timeline(alert, zone)}
    ${hasMovedOn && post.body.trim() && markup`<h2>As first posted</h2>`}
    ${postedLine(post, zone)}${content(post, community)}</div>`;
}

function ordinaryMain(post: Post, community: Community): Part {
  const zone = community.zoneRules;
  const facts = factsOf(post, zone).map((fact) => markup`<p>${fact}</p>`);
  return markup`<div class="column"><p>${pillsOf(post, zone)}</p><h1>${post.title}</h1>
    ${postedLine(post, zone)}
    ${facts.length > 0 && markup`<div class="card facts">${facts}</div>`}
    ${content(post, community)}</div>`;
}

export function postPage(post: Post, alerts: Post[], community: Community): string {
  const { alert } = post;
  const summary = [...factsOf(post, community.zoneRules), plainText(post.body, PREVIEW_LENGTH)];
  return layOut(community, {
    title: alert ? alertHeadline(post) : markedTitle(post),
    description: alert ? alertAdvice(alert) : summary.filter(Boolean).join(" · "),
    url: publicPostUrl(community.publicUrl, post.id),
    picture: post.images[0],
    alerts: alerts.filter((other) => other.id !== post.id && !other.alert?.ending),
    isUrgent: alerts[0]?.id === post.id,
    main: alert ? alertMain(post, alert, community) : ordinaryMain(post, community),
  });
}
