import {
  alertStanding,
  type AlertState,
  type Community,
  type Picture,
  type Post,
  publicPostUrl,
  spokenTime,
  dialLink,
} from "@tribal-news/contract";
import { Markup, markup, type Part } from "./markup";
import { STYLE } from "./style";

export interface PageContent {
  title: string;
  description: string;
  url: string;
  picture?: Picture;
  /** Shown above everything else, unless the page is itself that of the most urgent alert. */
  alerts: Post[];
  isUrgent?: boolean;
  main: Part;
}

export const toneOf = (alert: Pick<AlertState, "severity" | "ending">): string =>
  alert.ending ? "ended" : alert.severity;

export const standingOf = (alert: AlertState): string =>
  alert.ending ? alertStanding(alert) : `${alertStanding(alert)} · in effect`;

export const pathOf = (post: Post): string => publicPostUrl("", post.id);

export const callLink = ({ phone }: Community): Part =>
  phone && markup`<a href="${dialLink(phone)}">Call the band office</a>`;

const alertLink = (post: Post): Part =>
  post.alert &&
  markup`<a class="band ${toneOf(post.alert)}" href="${pathOf(post)}"><div class="column">
    <span class="standing">${standingOf(post.alert)}</span> <b>${post.title}</b>
    ${!post.alert.ending && post.alert.severity !== "advisory" && post.alert.instructions}
  </div></a>`;

function linkPreview({ name, publicUrl }: Community, page: PageContent): Markup {
  const { title, description, url, picture } = page;
  const properties = {
    site_name: name,
    type: "article",
    title,
    description,
    url,
    image: picture && `${publicUrl}/media/${picture.key}?width=960`,
    "image:alt": picture?.alt,
  };
  return markup`<meta name="description" content="${description}">
    ${Object.entries(properties).map(
      ([property, content]) =>
        content && markup`<meta property="og:${property}" content="${content}">`,
    )}
    <meta name="twitter:card" content="${picture ? "summary_large_image" : "summary"}">`;
}

export function layOut(community: Community, page: PageContent): string {
  const { name, logoKey, phone, publicUrl, zoneRules } = community;
  const main = markup`<main>${page.main}</main>`;
  const alerts =
    page.alerts.length > 0 && markup`<nav aria-label="Alerts">${page.alerts.map(alertLink)}</nav>`;
  return markup`<!doctype html>
    <html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width,initial-scale=1">
    <meta name="theme-color" content="#1D1283">
    <title>${page.title} · ${name}</title>
    ${linkPreview(community, page)}
    <link rel="icon" href="data:,">
    <link rel="alternate" type="application/atom+xml" title="Alerts" href="/public/alerts.atom">
    <style>${new Markup(STYLE)}</style></head>
    <body><header><div class="column"><a href="/public">
    ${logoKey && markup`<img src="/media/${logoKey}?width=160" alt="">`}${name}</a></div></header>
    ${page.isUrgent ? [main, alerts] : [alerts, main]}
    <footer><div class="column">
    <p class="poster">${phone && markup`Band office: ${phone}<br>`}Latest news: ${publicUrl}/public</p>
    <p class="quiet">This copy is from ${spokenTime(Date.now(), zoneRules)}.</p>
    <p class="screen"><a href="/public">All news</a> <a href="/public/events.ics">Events calendar</a>
    <a href="/public/alerts.atom">Alert feed</a></p>
    </div></footer></body></html>`.source;
}
