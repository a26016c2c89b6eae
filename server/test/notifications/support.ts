import { get } from "node:http";
import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { onTestFinished, vi } from "vitest";

export const { staff: STAFF, band: BAND } = BUILT_IN_GROUPS;

export const until = (check) => vi.waitFor(check, { timeout: 20_000, interval: 20 });

export const sendAlert = (admin, { alert, ...fields } = {}) =>
  admin.publish({
    kind: "alert",
    title: "Evacuation order",
    alert: { severity: "emergency", instructions: "Leave now by the south bridge.", ...alert },
    ...fields,
  });

export const updateAlert = (admin, { id }, update) =>
  admin.post(`/admin/posts/${id}/alert-updates`, update);

export const sendNotice = (admin, fields = {}) =>
  admin.post("/admin/notifications", {
    topic: "general",
    title: "A notice",
    body: "Words",
    audienceGroupIds: [],
    ...fields,
  });

/** Opens `GET /live` and gathers its events until the test ends. */
export async function listen({ url }, client) {
  const headers = {
    "accept-encoding": "gzip, br",
    ...(client?.session && { authorization: `Bearer ${client.session.accessToken}` }),
  };
  const response = await new Promise((resolve, reject) =>
    get(`${url}/live`, { headers }, resolve).on("error", reject),
  );
  const stream = {
    response,
    text: "",
    isClosed: false,
    get events() {
      return [...this.text.matchAll(/^data: (.*)\n\n/gm)].map(([, data]) => JSON.parse(data));
    },
    hears: (id) => until(() => stream.text.includes(id) || Promise.reject(new Error(`No ${id}`))),
  };
  response.on("data", (chunk) => (stream.text += chunk));
  response.on("error", () => {}).on("close", () => (stream.isClosed = true));
  onTestFinished(() => response.destroy());
  if (response.statusCode === 200) await stream.hears("resync");
  return stream;
}

/**
 * A mail server on loopback. `answer(address)` may wait, or return a code to refuse with or
 * "hang up". `confirm()` may wait before a letter that has arrived is acknowledged.
 */
export async function startMailServer() {
  const post = { letters: [], tried: [], isDown: false, reason: "No", answer() {}, confirm() {} };
  const refusal = (responseCode) => Object.assign(new Error(post.reason), { responseCode });
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 50,
    onMailFrom: (_from, _session, done) => done(post.isDown ? refusal(421) : undefined),
    async onRcptTo({ address }, session, done) {
      post.tried.push(address);
      const code = await post.answer(address);
      if (code !== "hang up") return done(code && refusal(code));
      [...server.connections].find(({ id }) => id === session.id).close();
    },
    async onData(data, { envelope }, done) {
      const { subject, text, messageId } = await simpleParser(data);
      post.letters.push({
        to: envelope.rcptTo.map(({ address }) => address).join(),
        subject,
        text,
        messageId,
      });
      await post.confirm();
      done();
    },
  });
  server.on("error", () => {});
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  post.env = {
    SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
    MAIL_FROM: "office@example.org",
  };
  return post;
}
