import { expect, test } from "vitest";
import { BURST, crowdedCommunity } from "./crowd";
import { until } from "./support";

test("a write on a new connection does not wait behind a crowd's reads", async () => {
  const { guest, rush, started } = await crowdedCommunity();
  rush();
  // A guest's, since an account's is noted only after the database has answered.
  await guest.send("POST", "/auth/logout", { refreshToken: "none" });
  await until(() => expect(started).toHaveLength(BURST + 1));
  expect(started.indexOf("/auth/logout")).toBeLessThan(BURST / 2);
});

test("reads whose caller has gone are not worked on", async () => {
  const { app, guest, rush, started } = await crowdedCommunity();
  app.server.once("request", (request) => setImmediate(() => request.socket.destroy()));
  rush();
  await until(() => expect(started).not.toEqual([]));
  await guest.get("/health");
  expect(started.length).toBeLessThan(BURST / 2);
});
