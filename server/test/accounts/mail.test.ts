import { once } from "node:events";
import { MINUTE } from "@tribal-news/contract";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test, vi } from "vitest";
import { PASSWORD, setClock, testCommunity } from "../support";

const registration = { name: "Ada Sample", email: "ada@example.org", password: PASSWORD };

async function start() {
  const post = { letters: [], recipients: [], isDown: false, held: undefined };
  const refusal = (responseCode) => Object.assign(new Error("No"), { responseCode });
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 50,
    onConnect: (_session, done) => done(post.isDown ? refusal(421) : null),
    onRcptTo({ address }, _session, done) {
      post.recipients.push(address);
      done(address.startsWith("gone") ? refusal(550) : null);
    },
    async onData(stream, _session, done) {
      const letter = await simpleParser(stream);
      await post.held;
      post.letters.push(letter);
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const env = {
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: "office@example.org",
  };
  return { post, community: await testCommunity({ env }) };
}

const verifyWith = ({ guest }, { subject }) =>
  guest.post("/auth/verify", { ...registration, code: /\d{6}/.exec(subject)[0] });

test("a code goes once through the Nation's mail server", async () => {
  const { post, community } = await start();
  await community.guest.post("/auth/register", registration);
  await vi.waitFor(() => expect(post.letters).toHaveLength(1));
  await community.app.jobs.runAll();
  const [letter, ...more] = post.letters;
  expect([letter.from.text, letter.to.text, more]).toEqual([
    "office@example.org",
    "ada@example.org",
    [],
  ]);
  expect((await verifyWith(community, letter)).user.name).toBe("Ada Sample");
});

test("a code waits out a mail server that is down, across a restart, and the console is told", async () => {
  const { post, community } = await start();
  post.isDown = true;
  await community.guest.post("/auth/register", registration);
  await community.stop();

  const restarted = await testCommunity({ env: community.env });
  setClock(Date.now() + 2 * MINUTE);
  const admin = await restarted.join({ role: "admin" });
  expect(await admin.get("/admin/status")).toEqual({ mailDelivers: true, mailDelayed: true });
  post.isDown = false;
  await restarted.app.jobs.runAll();
  expect(await admin.get("/admin/status")).toEqual({ mailDelivers: true, mailDelayed: false });
  expect((await verifyWith(restarted, post.letters[0])).user.email).toBe(registration.email);
});

test("a mailbox that does not exist is not tried again", async () => {
  const { post, community } = await start();
  await community.guest.post("/auth/register", { ...registration, email: "gone@example.org" });
  setClock(Date.now() + 2 * MINUTE);
  await community.app.jobs.runAll();
  expect(post.recipients).toEqual(["gone@example.org"]);
});

test("the reply to a forgotten password does not wait for the mail server", async () => {
  const { post, community } = await start();
  const { user } = await community.join();
  let release;
  post.held = new Promise((resolve) => (release = resolve));
  expect(await community.guest.post("/auth/forgot", { email: user.email })).toEqual({ ok: true });
  release();
  await vi.waitFor(() => expect(post.letters).toHaveLength(1), 5000);
});
