import fc from "fast-check";
import { expect, test } from "vitest";
import { testCommunity } from "../support";
import { furnish } from "../support/furnish";
import { nearlyValid, operationsIn } from "./description";

const seed = Number(process.env.SEED ?? 2027);
const numRuns = Number(process.env.RUNS ?? 60);

const inUrl = (value) =>
  encodeURIComponent((typeof value === "string" ? value : JSON.stringify(value)).toWellFormed());

async function furnishedAndDescribed() {
  const failures = [];
  const logger = { level: "error", stream: { write: (line) => failures.push(line) } };
  const community = await testCommunity({ logger });
  const described = operationsIn(await community.guest.get("/openapi.json"));
  // The live stream takes no input and never ends.
  const operations = described.filter(({ path }) => path !== "/live");
  return { ...community, ...(await furnish(community)), operations, failures };
}

function requestsFor({ path, parameters = [], requestBody }, ids) {
  const partsIn = (place) =>
    Object.fromEntries(
      parameters
        .filter((parameter) => parameter.in === place)
        .map(({ name, schema }) => {
          const about = place === "path" && name !== "messageId" ? path : name;
          return [name, nearlyValid(schema, about, ids)];
        }),
    );
  const bodySchema = requestBody?.content["application/json"].schema;
  return fc
    .record({
      params: fc.record(partsIn("path")),
      query: fc.record(partsIn("query"), { requiredKeys: [] }),
      body: bodySchema ? nearlyValid(bodySchema, "body", ids) : fc.constant(undefined),
    })
    .map(({ params, query, body }) => {
      const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
      return {
        url: `${path.replace(/\{(\w+)\}/g, (_, name) => inUrl(params[name]))}?${search.join("&")}`,
        body,
      };
    });
}

test("input generated from the description never gives a 500", async () => {
  const { app, callers, ids, operations, failures } = await furnishedAndDescribed();
  const { admin, member } = callers;
  // Deleting and changing roles come last, so that the rest still find their records.
  const rankOf = ({ method, path }) =>
    path === "/admin/users/{id}" ? 3 : ({ GET: 1, DELETE: 2 }[method] ?? 0);
  const accepted = new Set();
  for (const operation of operations.sort((a, b) => rankOf(a) - rankOf(b))) {
    const { method, path } = operation;
    const caller = /^\/(admin|media)/.test(path) ? admin : member;
    const requests = fc.sample(requestsFor(operation, ids), { seed, numRuns });
    while (requests.length > 0) {
      const sent = requests.splice(0, 20).map(async ({ url, body }) => {
        let { status } = await caller.send(method, url, body);
        // A long run passes the member's limit on writes, which administrators do not have.
        if (status === 429) ({ status } = await admin.send(method, url, body));
        expect
          .soft(status, `${method} ${url} ${JSON.stringify(body)}`.slice(0, 1000))
          .toBeLessThan(500);
        if (status === 200) accepted.add(operation);
      });
      await Promise.all(sent);
    }
  }
  await app.jobs.runAll();
  expect(failures).toEqual([]);
  expect(accepted.size / operations.length).toBeGreaterThan(0.8);
}, 600_000);

test("broken bodies, addresses and headers get the usual error shape from every route", async () => {
  const { callers, ids, operations, failures } = await furnishedAndDescribed();
  const bodies = [
    ["application/json", '{"title":'],
    ["application/json", '{"__proto__":{"role":"admin"}}'],
    ["application/json", "null"],
    ["text/plain", "words"],
    ["multipart/form-data", "--"],
    ["multipart/form-data; boundary=b", "--b\r\nno header"],
    ["; =", "{}"],
  ];
  const odd = {
    range: "bytes=9-1",
    "if-none-match": '"',
    "accept-encoding": ";q=x",
    "idempotency-key": "é",
  };
  for (const { method, path } of operations) {
    const withId = (id) => path.replace(/\{\w+\}/g, id);
    const replies = await Promise.all([
      ...["%", "%00", "%ED%A0%80", "x".repeat(1500)].map((id) =>
        callers.admin.send(method, withId(id)),
      ),
      callers.admin.send(
        method,
        `${withId(ids.photo)}?cursor=a&cursor=b&q=%&q=%00&width=1&width=2`,
      ),
      callers.admin.send(method, withId(ids.photo), undefined, odd),
      ...bodies.map(([type, text]) =>
        callers.admin.send(
          method,
          withId(ids.post),
          method === "GET" ? undefined : Buffer.from(text),
          { "content-type": type },
        ),
      ),
    ]);
    for (const { status, body, headers } of replies.filter((reply) => reply.status >= 400)) {
      expect.soft(status, `${method} ${path}`).toBeLessThan(500);
      if (headers["content-type"].startsWith("text/html")) continue;
      expect
        .soft(body, `${method} ${path}`)
        .toMatchObject({ code: expect.stringMatching(/^[a-z_]+$/), message: expect.any(String) });
    }
  }
  expect(failures).toEqual([]);
}, 120_000);
