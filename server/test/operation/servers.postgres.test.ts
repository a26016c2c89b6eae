import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { MIGRATIONS } from "../../src/db/migrate";
import { announce } from "../../src/db/changes";
import { BAND, listen, sendAlert, until } from "../notifications/support";
import { newStore, scratchFolder, testCommunity } from "../support";
import { clientFor } from "../support/client";
import { buildCommand } from "../support/commandLine";
import { createDatabase, startPostgres } from "../support/postgresCluster";

let command;
beforeAll(async () => void (command = await buildCommand()));
afterAll(() => command.remove());

async function twoServers(env) {
  env ??= await newStore();
  return Promise.all([testCommunity({ env }), testCommunity({ env })]);
}
const through = (server, client) => clientFor(server.url, client.session);

test("servers that start together on a new database migrate it once and share one key", async () => {
  const [one, two] = await twoServers();
  expect(await one.store.db.selectFrom("migrations").selectAll().execute()).toHaveLength(
    MIGRATIONS.length,
  );
  expect(two.app.secret).toBe(one.app.secret);
});

test("an alert sent through one server reaches a stream on each, once", async () => {
  const [one, two] = await twoServers();
  const admin = await one.join({ role: "admin" });
  const streams = [await listen(one), await listen(two)];
  const [first, last] = [await sendAlert(admin), await sendAlert(through(two, admin))];
  for (const stream of streams) {
    await Promise.all([stream.hears(first.id), stream.hears(last.id)]);
    expect(stream.events.filter(({ id }) => id === first.id)).toHaveLength(1);
  }
});

test("a removal from a group holds on both at once", async () => {
  const [one, two] = await twoServers();
  const admin = await one.join({ role: "admin" });
  const member = through(two, await one.join({ groupIds: [BAND] }));
  await admin.publish({ audienceGroupIds: [BAND] });
  expect((await member.get("/feed")).items).toHaveLength(1);
  const stream = await listen(two, member);
  await admin.patch(`/admin/users/${member.user.id}`, { groupIds: [] });
  expect((await member.get("/feed")).items).toEqual([]);
  const hidden = await admin.publish({ audienceGroupIds: [BAND] });
  await stream.hears((await admin.publish()).id);
  expect(stream.text).not.toContain(hidden.id);
});

test("a change too large to relay becomes a resync, and a failed write says nothing", async () => {
  const [one, two] = await twoServers();
  const heard = [];
  two.store.changes.on("change", ({ type }) => heard.push(type));
  const failing = one.store.write(async (tx) => {
    announce(tx, { type: "form", id: null, audience: [] });
    throw new Error("Undone");
  });
  await expect(failing).rejects.toThrow("Undone");
  await one.store.write(async (tx) =>
    announce(tx, { type: "post", id: null, audience: Array(500).fill(BAND) }),
  );
  await until(() => expect(heard).toEqual(["resync"]));
});

test("wrong passwords are counted across servers", async () => {
  const servers = await twoServers();
  const guess = (index) =>
    servers[index % 2].guest.send("POST", "/auth/login", {
      email: "a@example.org",
      password: "a guess",
    });
  const replies = await Promise.all(Array.from({ length: 16 }, (_, index) => guess(index)));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(6);
});

test("killing either server, or PostgreSQL itself, loses nothing and heals alone", async () => {
  const cluster = await startPostgres({ durable: true });
  onTestFinished(cluster.remove);
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: await createDatabase(cluster.url) };
  await command.addAdministrator("chief@example.org", env);
  const servers = await Promise.all([command.serve(env), command.serve(env)]);
  const admin = await servers[0].signIn("chief@example.org");
  const saved = [];
  for (const index of [0, 1]) {
    const publishAt = new Date(Date.now() + 500).toISOString();
    saved.push((await through(servers[index], admin).publish({ notify: true, publishAt })).id);
    await servers[index].stop("SIGKILL");
    await until(() => servers[1 - index].guest.get(`/posts/${saved.at(-1)}`));
    servers[index] = await command.serve(env);
  }

  const [writer, stream] = [through(servers[0], admin), await listen(servers[1])];
  saved.push((await writer.publish({ notify: true })).id);
  cluster.stop();
  for (const [method, path] of [
    ["GET", "/health"],
    ["GET", "/feed"],
    ["PUT", `/posts/${saved[0]}/like`],
  ]) {
    expect(await writer.send(method, path)).toMatchObject({
      status: 503,
      body: { code: "unavailable" },
    });
  }
  cluster.start();
  await until(() =>
    expect(stream.events.filter(({ type }) => type === "resync").length).toBeGreaterThan(1),
  );
  saved.push((await sendAlert(writer)).id);
  await stream.hears(saved.at(-1));
  const { items } = await through(servers[1], admin).get("/notifications");
  expect(items.map(({ targetId }) => targetId).sort()).toEqual(saved.sort());
  for (const server of servers) expect((await server.stop()).code).toBe(0);
}, 180_000);
