import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { randomFrom } from "../../../bench/support/measure";
import { contentsOf } from "../backup/contents";
import { pdf } from "../media/files";

const WRITERS = 6;
const keyed = (name) => ({ "idempotency-key": name });
const post = (fields) => (admin, name, at) =>
  admin.send(
    "POST",
    "/admin/posts",
    {
      category: "news",
      title: name,
      body: "Words",
      audienceGroupIds: [],
      status: "published",
      notify: true,
      ...fields(at),
    },
    keyed(name),
  );

/** Each stores one row of `table` whose `column` holds the write's name. */
const KINDS = [
  { table: "posts", column: "title", send: post(() => ({})) },
  {
    table: "posts",
    column: "title",
    send: post((at) => ({ publishAt: new Date(at + 400).toISOString() })),
  },
  {
    table: "tickets",
    column: "subject",
    send: (admin, name) =>
      admin.send("POST", "/tickets", { subject: name, text: "Help" }, keyed(name)),
  },
  {
    table: "notifications",
    column: "title",
    send: (admin, name) =>
      admin.send(
        "POST",
        "/admin/notifications",
        { topic: "general", title: name, body: "Words", audienceGroupIds: [] },
        keyed(name),
      ),
  },
  {
    table: "media",
    column: "name",
    send: (admin, name) => admin.sendFile(pdf(50_000), name, keyed(name)),
  },
];

function faultsIn({ tables, files }, writes) {
  const tallyOf = (table, column) =>
    tables[table].reduce(
      (all, row) => all.set(row[column], (all.get(row[column]) ?? 0) + 1),
      new Map(),
    );
  const stored = new Map(KINDS.map((kind) => [kind, tallyOf(kind.table, kind.column)]));
  const notified = tallyOf("notifications", "targetId");
  return [
    ...writes
      .filter(({ kind, name }) => stored.get(kind).get(name) !== 1)
      .map(({ name }) => `${name} is not stored once`),
    ...tables.posts
      .filter(({ id }) => notified.get(id) !== 1)
      .map(({ id }) => `${id} was not notified once`),
    ...tables.media.filter(({ key }) => !files[key]).map(({ key }) => `${key} has no file`),
  ];
}

/**
 * Kills a real server again and again while writers work. A write that got no reply is sent again
 * with its key, as the app does, and one that was acknowledged never is.
 */
export async function killUnderWrites({ command, env, kills, seed }) {
  const random = randomFrom(seed);
  await command.addAdministrator("chief@example.org", env);
  const [acknowledged, unanswered] = [[], []];
  let cutOff = 0;

  async function send(admin, write) {
    const reply = await write.kind.send(admin, write.name, write.at).catch(() => null);
    if (reply && reply.status !== 200) throw new Error(JSON.stringify(reply.body));
    (reply ? acknowledged : unanswered).push(write);
    return reply;
  }
  const nextWrite = () =>
    unanswered.shift() ?? {
      kind: KINDS[Math.floor(random() * KINDS.length)],
      name: `${randomUUID()}.pdf`,
      at: Date.now(),
    };

  for (let round = 0; round < kills; round++) {
    const server = await command.serve(env);
    const admin = await server.signIn("chief@example.org");
    await send(admin, nextWrite());
    const writers = Array.from({ length: WRITERS }, async () => {
      while (await send(admin, nextWrite()));
      cutOff++;
    });
    await Promise.all([
      setTimeout(100 + random() * 700).then(() => server.stop("SIGKILL")),
      ...writers,
    ]);
  }

  const server = await command.serve(env);
  const admin = await server.signIn("chief@example.org");
  for (const write of unanswered.splice(0)) await send(admin, write);
  let faults;
  // The last scheduled posts are still to go live.
  for (let tries = 0; faults?.length !== 0 && tries < 15; tries++) {
    await setTimeout(1000);
    faults = faultsIn(await contentsOf(env), [...acknowledged, ...unanswered]);
  }
  await server.stop();
  return { acknowledged: acknowledged.length, cutOff, faults };
}
