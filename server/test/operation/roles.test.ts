import { get } from "node:http";
import { expect, test } from "vitest";
import { testCommunity } from "../support";
import { furnish } from "../support/furnish";
import { operationsIn } from "./description";

// What a guest, a member, a staff member, a support agent and an administrator get.
const ANYONE = [200, 200, 200, 200, 200];
const ACCOUNTS = [401, 200, 200, 200, 200];
const AGENTS = [401, 403, 403, 200, 200];
const ADMINS = [401, 403, 403, 403, 200];
const STAFF_GROUP = [404, 404, 200, 404, 200];

/** Reads name real records, which are the member's own. Writes name none, so 200 means "let in". */
const ROUTES = [
  ["GET /openapi.json", ANYONE],
  ["GET /health", ANYONE],
  ["GET /community", ANYONE],
  ["GET /time-zones", ANYONE],
  ["GET /time-zones/rules?name=UTC", ANYONE],
  ["GET /feed", ANYONE],
  ["GET /alerts", ANYONE],
  ["GET /posts/{post}", ANYONE],
  ["GET /posts/{staffPost}", STAFF_GROUP],
  ["GET /posts/{post}/event.ics", ANYONE],
  ["POST /posts/visible", ANYONE],
  ["GET /media/{photo}", ANYONE],
  ["GET /media/{paper}", [404, 200, 404, 404, 200]],
  ["GET /media/{paper}/about", [404, 200, 404, 404, 200]],
  ["GET /notifications", ANYONE],
  ["GET /live", ANYONE],
  ["GET /public", ANYONE],
  ["GET /public/posts/{post}", ANYONE],
  ["GET /public/posts/{staffPost}", [404, 404, 404, 404, 404]],
  ["GET /public/events.ics", ANYONE],
  ["GET /public/alerts.atom", ANYONE],
  ["GET /public/alerts/{alert}/{alertUpdate}", ANYONE],
  ["POST /auth/register", ANYONE],
  ["POST /auth/resend", ANYONE],
  ["POST /auth/forgot", ANYONE],
  ["POST /auth/verify", ANYONE],
  ["POST /auth/reset", ANYONE],
  ["POST /auth/login", ANYONE],
  ["POST /auth/refresh", ANYONE],
  ["POST /auth/logout", ANYONE],
  ["POST /setup", ANYONE],

  ["GET /me", ACCOUNTS],
  ["PATCH /me", ACCOUNTS],
  ["DELETE /me", ACCOUNTS],
  ["PUT /me/push-tokens/{none}", ACCOUNTS],
  ["DELETE /me/push-tokens/{none}", ACCOUNTS],
  ["PUT /posts/{none}/like", ACCOUNTS],
  ["DELETE /posts/{none}/like", ACCOUNTS],
  ["GET /likes", ACCOUNTS],
  ["GET /likes/ids", ACCOUNTS],
  ["POST /media", ACCOUNTS],
  ["POST /notifications/{none}/read", ACCOUNTS],
  ["POST /notifications/read-all", ACCOUNTS],
  ["GET /forms", ACCOUNTS],
  ["GET /forms/{form}", ACCOUNTS],
  ["PUT /forms/{none}/draft", ACCOUNTS],
  ["DELETE /forms/{none}/draft", ACCOUNTS],
  ["POST /forms/{none}/submit", ACCOUNTS],
  ["GET /requests", ACCOUNTS],
  ["GET /requests/{request}", [401, 200, 404, 404, 200]],
  ["POST /requests/{none}/answer", ACCOUNTS],
  ["GET /tickets", ACCOUNTS],
  ["POST /tickets", ACCOUNTS],
  ["GET /tickets/{ticket}", [401, 200, 404, 200, 200]],
  ["POST /tickets/{none}/messages", ACCOUNTS],
  ["POST /tickets/{none}/close", ACCOUNTS],

  ["GET /admin/tickets", AGENTS],

  ["PUT /admin/community", ADMINS],
  ["GET /admin/status", ADMINS],
  ["GET /admin/users", ADMINS],
  ["PATCH /admin/users/{none}", ADMINS],
  ["GET /admin/groups", ADMINS],
  ["POST /admin/groups", ADMINS],
  ["PATCH /admin/groups/{none}", ADMINS],
  ["DELETE /admin/groups/{none}", ADMINS],
  ["POST /admin/groups/{none}/members", ADMINS],
  ["GET /admin/posts", ADMINS],
  ["POST /admin/posts", ADMINS],
  ["GET /admin/posts/{post}", ADMINS],
  ["PATCH /admin/posts/{none}", ADMINS],
  ["POST /admin/posts/reach", ADMINS],
  ["GET /admin/alerts", ADMINS],
  ["GET /admin/receipts/{none}", ADMINS],
  ["POST /admin/posts/{none}/alert-updates", ADMINS],
  ["GET /admin/posts/{alert}/delivery", ADMINS],
  ["POST /admin/notifications", ADMINS],
  ["GET /admin/forms", ADMINS],
  ["POST /admin/forms", ADMINS],
  ["GET /admin/forms/{form}", ADMINS],
  ["PATCH /admin/forms/{none}", ADMINS],
  ["GET /admin/forms/{form}/submissions", ADMINS],
  ["GET /admin/submissions/{submission}", ADMINS],
  ["POST /admin/submissions/{none}/review", ADMINS],
  ["GET /admin/requests", ADMINS],
  ["POST /admin/requests", ADMINS],
];

const shapeOf = (route) => route.replace(/\{\w+\}/g, "{}").replace(/\?.*/, "");

/** Does not wait for the body, which for the live stream never ends. */
const statusOfRead = (url, { session }) =>
  new Promise((resolve, reject) => {
    const headers = session ? { authorization: `Bearer ${session.accessToken}` } : {};
    get(url, { headers }, (reply) => resolve(reply.destroy().statusCode)).on("error", reject);
  });

test("every route has a row in the table of roles", async () => {
  const described = operationsIn(await (await testCommunity()).guest.get("/openapi.json"));
  expect(new Set(ROUTES.map(([route]) => shapeOf(route)))).toEqual(
    new Set(described.map(({ method, path }) => shapeOf(`${method} ${path}`))),
  );
});

test("each route answers a guest and each role as the table says", async () => {
  const community = await testCommunity();
  const { callers, ids } = await furnish(community);
  for (const [route, expected] of ROUTES) {
    const [method, pattern] = route.split(" ");
    const path = pattern.replace(/\{(\w+)\}/g, (_, name) => ids[name] ?? crypto.randomUUID());
    async function statusFor(caller) {
      if (method === "GET") return statusOfRead(community.url + path, caller);
      const { status } = await caller.send(method, path, {});
      return [404, 422].includes(status) ? 200 : status;
    }
    expect.soft(await Promise.all(Object.values(callers).map(statusFor)), route).toEqual(expected);
  }
});
