import { afterAll, beforeAll, expect, test } from "vitest";
import { newStore, PASSWORD, setClock, testCommunity } from "../support";
import { buildCommand } from "../support/commandLine";
import { sendAlert, startMailServer, until } from "./support";

let command;
beforeAll(async () => void (command = await buildCommand()));
afterAll(() => command.remove());

async function setUp() {
  const post = await startMailServer();
  const env = { ...(await newStore()), ...post.env };
  await command.addAdministrator("chief@example.org", env);
  const server = await command.serve(env);
  return {
    post,
    server,
    admin: await server.signIn("chief@example.org"),
    async startAgainLater() {
      post.answer = post.confirm = () => undefined;
      setClock(Date.now() + 61_000);
      await (await testCommunity({ env })).app.jobs.runAll();
    },
  };
}

const never = () => new Promise(() => {});

test("a stop cuts off mail that is stuck, which goes out after the next start", async () => {
  const { post, server, admin, startAgainLater } = await setUp();
  post.answer = never;
  await sendAlert(admin);
  const newcomer = { name: "New", email: "new@example.org", password: PASSWORD };
  await server.guest.post("/auth/register", newcomer);
  await until(() => expect(post.tried).toHaveLength(2));
  expect((await server.stop()).code).toBe(0);

  await startAgainLater();
  expect(post.letters.map(({ to }) => to).sort()).toEqual(["chief@example.org", newcomer.email]);
});

test("a letter that is repeated after a crash has the same Message-ID", async () => {
  const { post, server, admin, startAgainLater } = await setUp();
  post.confirm = never;
  await sendAlert(admin);
  await until(() => expect(post.letters).toHaveLength(1));
  await server.stop("SIGKILL");

  await startAgainLater();
  const [first, repeat] = post.letters;
  expect(first.messageId).toMatch(/^<\w+@example\.org>$/);
  expect(repeat.messageId).toBe(first.messageId);
});
