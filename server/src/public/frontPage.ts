import {
  alertAdvice,
  type Community,
  type FeedPage,
  plainText,
  type Post,
  type Zone,
} from "@tribal-news/contract";
import { callLink, layOut, pathOf } from "./layout";
import { markup, type Part } from "./markup";
import { factsOf, pillsOf, spokenDay } from "./postFacts";

const EXCERPT_LENGTH = 140;

function card(post: Post, zone: Zone): Part {
  return markup`<article class="card">${pillsOf(post, zone)}
    <h2><a href="${pathOf(post)}">${post.title}</a></h2>
    <div class="facts">${factsOf(post, zone).map((fact) => markup`<p>${fact}</p>`)}</div>
    <p>${post.alert ? alertAdvice(post.alert) : plainText(post.body, EXCERPT_LENGTH)}</p>
    <p class="quiet">${post.publishAt && spokenDay(post.publishAt, zone)}</p></article>`;
}

export function frontPage(feed: FeedPage, community: Community): string {
  const { alerts, pinned, featured, items, nextCursor } = feed;
  const cards = [pinned ?? [], featured, items]
    .flat()
    .map((post) => card(post, community.zoneRules));
  return layOut(community, {
    title: "News",
    description: `News, events, jobs and emergency alerts from ${community.name}.`,
    url: `${community.publicUrl}/public`,
    alerts,
    main: markup`<div class="column"><h1>News</h1>
      ${cards.length > 0 ? cards : markup`<p>No ${alerts.length > 0 && "other "}posts yet.</p>`}
      <p class="actions">
      ${nextCursor && markup`<a href="/public?cursor=${nextCursor}" rel="next">Older posts</a>`}
      <a href="/app/">Open the app</a>${callLink(community)}</p></div>`,
  });
}

/** The same page for what is absent and what is restricted. */
export function missingPage(alerts: Post[], community: Community): string {
  return layOut(community, {
    title: "Not available",
    description: "This post is not available.",
    url: `${community.publicUrl}/public`,
    alerts,
    main: markup`<div class="column"><h1>This is not available</h1>
      <p>It may have been removed, or it may be for members who are signed in.</p>
      <p class="actions"><a href="/public">See the latest news</a><a href="/app/">Open the app</a></p></div>`,
  });
}
