import { EventEmitter } from "node:events";
import { expect, test, vi } from "vitest";
import { CROWD, Switchboard } from "../../src/live/switchboard";
import { testCommunity } from "../support";
import { BAND, listen, sendAlert, STAFF, until } from "./support";

async function setUp() {
  const community = await testCommunity();
  return { ...community, admin: await community.join({ role: "admin" }) };
}

test("a guest's stream starts with a resync, then carries alerts and heartbeats, uncompressed", async () => {
  const community = await setUp();
  const stream = await listen(community);
  const { id } = await sendAlert(community.admin);
  await community.app.jobs.runAll();
  await stream.hears("heartbeat");

  expect(stream.response.headers["content-type"]).toContain("text/event-stream");
  expect(stream.response.headers["content-encoding"]).toBeUndefined();
  expect(stream.events[0]).toEqual({ type: "resync", id: null });
  expect(stream.events).toContainEqual({ type: "alert", id });
  expect(stream.events).toContainEqual({ type: "notification", id: expect.any(String) });
});

test("a bad token is refused rather than served as a guest", async () => {
  const stream = await listen(await setUp(), { session: { accessToken: "stale" } });
  expect(stream.response.statusCode).toBe(401);
});

test("an open stream follows a change of groups from the very next event", async () => {
  const { admin, ...community } = await setUp();
  const member = await community.join({ groupIds: [BAND] });
  const stream = await listen(community, member);
  const moveTo = (groupIds) => admin.patch(`/admin/users/${member.user.id}`, { groupIds });

  await moveTo([]);
  const missed = await admin.publish({ audienceGroupIds: [BAND] });
  await moveTo([BAND]);
  await stream.hears((await admin.publish({ audienceGroupIds: [BAND] })).id);
  expect(stream.text).not.toContain(missed.id);
  expect(stream.events.map(({ type }) => type)).toContain("account");
});

test("signing out closes that session's stream and no other", async () => {
  const community = await setUp();
  const member = await community.join();
  const [own, other] = [await listen(community, member), await listen(community, community.admin)];
  await member.post("/auth/logout", { refreshToken: member.session.refreshToken });
  await until(() => expect(own.isClosed).toBe(true));
  await other.hears((await community.admin.publish()).id);
});

test("after a gap in the changes, every reader is read again and told", async () => {
  const { admin, store, ...community } = await setUp();
  const member = await community.join({ groupIds: [STAFF] });
  const [stream, guests] = [await listen(community, member), await listen(community)];
  await store.db.deleteFrom("memberships").where("userId", "=", member.user.id).execute();
  store.changes.emit("change", { type: "resync", id: null, audience: [] });

  const missed = await admin.publish({ audienceGroupIds: [STAFF] });
  const { id } = await admin.publish();
  for (const each of [stream, guests]) {
    await each.hears(id);
    expect(each.events.filter(({ type }) => type === "resync")).toHaveLength(2);
    expect(each.text).not.toContain(missed.id);
  }
});

test("an account's twenty-first stream takes the place of its oldest", async () => {
  const community = await setUp();
  const streams = [];
  while (streams.length < 21) streams.push(await listen(community, community.admin));
  await until(() => expect(streams[0].isClosed).toBe(true));
  expect(streams.filter(({ isClosed }) => isClosed)).toHaveLength(1);
});

test("shutting down ends the streams without waiting for their readers", async () => {
  const community = await setUp();
  const stream = await listen(community);
  await community.app.close();
  await until(() => expect(stream.response.complete).toBe(true));
});

const fakeResponse = (writableLength = 0) =>
  Object.assign(new EventEmitter(), { writableLength, write: vi.fn(), destroy: vi.fn() });

test("guests cannot take the last streams, and a closed stream frees its place", () => {
  const account = { id: "a", sessionId: "s", role: "member", groupIds: [] };
  const board = new Switchboard(async () => account, { inAll: 2, forGuests: 1, forOneAccount: 5 });
  const guest = fakeResponse();
  board.connect(guest, null);
  expect([board.hasRoomFor(null), board.hasRoomFor(account)]).toEqual([false, true]);
  board.connect(fakeResponse(), account);
  expect(board.hasRoomFor(account)).toBe(false);
  guest.emit("close");
  expect(board.hasRoomFor(null)).toBe(true);
});

test("a reader who has stopped reading is dropped", () => {
  const response = fakeResponse(100_000);
  new Switchboard(async () => null).connect(response, null);
  expect(response.destroy).toHaveBeenCalled();
  expect(response.write).not.toHaveBeenCalled();
});

test("a crowd is asked to spread its fetches", async () => {
  const board = new Switchboard(async () => null);
  const responses = Array.from({ length: CROWD }, () => fakeResponse());
  for (const response of responses) board.connect(response, null);
  board.broadcast({ type: "post", id: "p" });
  await until(() =>
    expect(responses[0].write).toHaveBeenLastCalledWith(
      'data: {"type":"post","id":"p","spread":3000}\n\n',
    ),
  );
});
