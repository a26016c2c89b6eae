import { once } from "node:events";
import { connect } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { READS_A_TURN } from "../../src/http/turns";
import { testCommunity } from "../support";
import { until } from "./support";

const BURST = 20 * READS_A_TURN.usually;
const READ = "GET /feed HTTP/1.1\r\nHost: test\r\n\r\n";

/** A server that notes each request as it starts on it, and a connection that is already open. */
async function setUp() {
  const started = [];
  const community = await testCommunity({
    prepare: (app) => app.addHook("onRequest", async ({ url }) => void started.push(url)),
  });
  const admin = await community.join({ role: "admin" });
  const socket = connect(new URL(community.url).port, "127.0.0.1").on("error", () => {});
  onTestFinished(() => socket.destroy());
  socket.write(READ);
  await once(socket, "data");
  started.length = 0;
  return { ...community, admin, socket, started };
}

test("an alert on a new connection does not wait behind a crowd's reads", async () => {
  const { admin, socket, started } = await setUp();
  socket.write(READ.repeat(BURST));
  await admin.publish();
  await until(() => expect(started).toHaveLength(BURST + 1));
  expect(started.indexOf("/admin/posts")).toBeLessThan(BURST / 2);
});

test("reads whose caller has gone are not worked on", async () => {
  const { app, guest, socket, started } = await setUp();
  app.server.once("request", (request) => setImmediate(() => request.socket.destroy()));
  socket.write(READ.repeat(BURST));
  await until(() => expect(started).not.toEqual([]));
  await guest.get("/health");
  expect(started.length).toBeLessThan(BURST / 2);
});
