import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { DAY } from "@tribal-news/contract";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { isNearestProxy, MAX_BODY_BYTES, MAX_WRITES_A_MINUTE } from "../../src/http/limits";
import { newStore, PASSWORD, scratchFolder, setClock, testCommunity } from "../support";
import { buildCommand } from "../support/commandLine";
import { startCommunity } from "../support/community";

const JSON_TYPE = { "content-type": "application/json" };

test("input past each limit is refused by a server with a 128 MB heap, which carries on", async () => {
  const command = await buildCommand();
  onTestFinished(command.remove);
  const env = { ...(await newStore()), NODE_OPTIONS: "--max-old-space-size=128" };
  await command.addAdministrator("chief@example.org", env);
  const admin = await (await command.serve(env)).signIn("chief@example.org");
  const send = (text, more) =>
    admin.send("POST", "/admin/posts", Buffer.from(text), { ...JSON_TYPE, ...more });
  const cases = [
    ["[".repeat(500_000) + "]".repeat(500_000), /at most 16 levels/],
    [`{"imageKeys":[${"0,".repeat(500_000)}0]}`, /at most 50000 values/],
    [JSON.stringify({ body: "a".repeat(1_000_000) }), /at most 20000 characters/],
    [JSON.stringify({ body: `a${"\u0301".repeat(400_000)}` }), /too many marks/],
  ];
  for (const [text, message] of cases) {
    for (const { status, body } of await Promise.all([1, 2, 3, 4].map(() => send(text)))) {
      expect([status, body.fields.body]).toEqual([422, expect.stringMatching(message)]);
    }
  }
  // The length alone is enough: none of the body has to arrive.
  expect((await send("", { "content-length": MAX_BODY_BYTES + 1 })).status).toBe(413);
  expect((await admin.send("GET", `/feed?q=${"a".repeat(20_000)}`)).status).toBe(431);
  expect((await admin.publish()).id).toBeDefined();
});

test("one account's writes are limited for a minute, but not its reading, nor anyone else", async () => {
  setClock("2027-03-01T12:00:00Z");
  const { join: addPerson } = await testCommunity();
  const [busy, other, admin] = [
    await addPerson(),
    await addPerson(),
    await addPerson({ role: "admin" }),
  ];
  const write = (person) => person.send("POST", "/tickets", {});
  for (let count = 0; count < MAX_WRITES_A_MINUTE; count++) {
    await Promise.all([write(busy), write(admin)]);
  }
  expect(await write(busy)).toMatchObject({ status: 429, headers: { "retry-after": "60" } });
  expect((await busy.get("/feed")).items).toEqual([]);
  expect([(await write(other)).status, (await write(admin)).status]).toEqual([422, 422]);
  setClock("2027-03-01T12:01:01Z");
  expect((await write(busy)).status).toBe(422);
});

test("a write that takes no body may still name the JSON type", async () => {
  const admin = await (await testCommunity()).join({ role: "admin" });
  const { id } = await admin.publish();
  expect(await admin.put(`/posts/${id}/like`, Buffer.alloc(0), JSON_TYPE)).toEqual({ ok: true });
});

test("only the nearest proxy is believed, and only when TRUST_PROXY is set", async () => {
  const prepare = (app) =>
    app.get("/address", { config: { access: "open" } }, async ({ ip }) => ip);
  const addressSeen = async (env) =>
    (await testCommunity({ env, prepare })).guest.get("/address", undefined, {
      "x-forwarded-for": "203.0.113.9, 10.0.0.7",
    });
  expect(await addressSeen({})).toBe("127.0.0.1");
  expect(await addressSeen({ TRUST_PROXY: "true" })).toBe("10.0.0.7");
  expect(["203.0.113.9", "::ffff:127.0.0.1", "::1"].map((ip) => isNearestProxy(ip, 0))).toEqual([
    false,
    true,
    true,
  ]);
});

test("the web app may call only its own server, and Sentry when a DSN was built in", async () => {
  const webDir = scratchFolder();
  writeFileSync(join(webDir, "index.html"), "");
  async function allowed(sentryDsn) {
    const { headers } = await (
      await testCommunity({ webDir, sentryDsn })
    ).guest.send("GET", "/app/");
    return /connect-src ([^;]*)/.exec(headers["content-security-policy"])[1];
  }
  expect(await allowed("")).toBe("'self' data: blob:");
  expect(await allowed("https://key@sentry.example.org/7")).toBe(
    "'self' data: blob: https://sentry.example.org",
  );
});

test("the log holds no token, password, search or answer, even when an error quotes them", async () => {
  let log = "";
  const { guest, join: addPerson } = await testCommunity({
    logger: { level: "trace", stream: { write: (line) => (log += line) } },
    prepare: (app) => app.post("/broken", async ({ body }) => JSON.parse(body.answer)),
  });
  const member = await addPerson();
  await guest.post("/auth/login", { email: member.user.email, password: PASSWORD });
  const reply = await member.send("POST", "/broken?q=private", { answer: "private" });
  expect(reply).toMatchObject({ status: 500, body: { code: "server_error" } });
  expect(log).toMatch(/"route":"\/broken".*SyntaxError/);
  for (const secret of ["private", PASSWORD, member.session.accessToken, member.user.email]) {
    expect(log + JSON.stringify(reply.body)).not.toContain(secret);
  }
});

test("a full SQLite store refuses writes by name, keeps serving, and recovers", async () => {
  const { store, guest, join: addPerson, close } = await startCommunity();
  onTestFinished(close);
  const admin = await addPerson({ role: "admin" });
  const { id } = await admin.publish();
  await sql`pragma max_page_count = 1`.execute(store.db);
  const long = { body: "words ".repeat(3000) };
  await expect(admin.publish(long)).rejects.toThrow(/507.*disk is full/);
  expect((await guest.get("/feed")).items).toMatchObject([{ id }]);
  await sql`pragma max_page_count = 1000000`.execute(store.db);
  await admin.publish(long);
  expect((await guest.get("/feed")).items).toHaveLength(2);
});

test("an idempotency key is kept for 90 days", async () => {
  const start = Date.now();
  const { app, store, join: addPerson } = await testCommunity();
  await (
    await addPerson()
  ).post("/tickets", { subject: "Help", text: "Please" }, { "idempotency-key": "a" });
  for (const [days, left] of [
    [89, 1],
    [91, 0],
  ]) {
    setClock(start + days * DAY);
    await app.jobs.runAll();
    expect(await store.db.selectFrom("idempotencyKeys").selectAll().execute()).toHaveLength(left);
  }
});
