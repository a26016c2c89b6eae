import { focusManager, QueryObserver } from "@tanstack/react-query";
import { HEARTBEAT_INTERVAL, MINUTE, SECOND } from "@tribal-news/contract";
import { fetch } from "expo/fetch";
import { alertsQuery } from "../src/api/feed";
import { INBOX_KEY } from "../src/api/notifications";
import { serverCache } from "../src/api/serverCache";
import { watchLive } from "../src/context/watchLive";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));

const wait = (millis) => jest.advanceTimersByTimeAsync(millis);
let connections, fetchAlerts, stops;

/** Starts the watcher against a stream that the test writes to, or that answers `status`. */
async function watch(status = 200) {
  connections = [];
  fetch.mockImplementation(async (url, { signal }) => {
    const connection = { at: Date.now(), signal };
    connections.push(connection);
    const body = new ReadableStream({
      start(stream) {
        connection.end = () => stream.close();
        connection.say = (type, spread) =>
          stream.enqueue(Buffer.from(`data: ${JSON.stringify({ type, id: null, spread })}\n\n`));
      },
    });
    return { url, status, body, headers: { get: () => "text/event-stream" } };
  });
  fetchAlerts = jest.fn(async () => []);
  const strip = new QueryObserver(serverCache, { ...alertsQuery, queryFn: fetchAlerts });
  stops = [strip.subscribe(() => {}), watchLive()];
  await wait(0);
  fetchAlerts.mockClear();
}

async function beat(times) {
  for (let count = 0; count < times; count++) {
    await wait(HEARTBEAT_INTERVAL);
    connections.at(-1).say("heartbeat");
    await wait(0);
  }
}

const gaps = () => connections.slice(1).map(({ at }, index) => at - connections[index].at);

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = "http://127.0.0.1";
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  focusManager.setFocused(true);
});

afterEach(() => {
  stops.forEach((stop) => stop());
  jest.useRealTimers();
  jest.spyOn(Math, "random").mockRestore();
});

test("heartbeats keep one stream open, fetch nothing, and move “last checked” on", async () => {
  await watch();
  await beat(24);
  expect(connections).toHaveLength(1);
  expect(fetchAlerts).not.toHaveBeenCalled();
  const { dataUpdatedAt } = serverCache.getQueryState(alertsQuery.queryKey);
  expect(Date.now() - dataUpdatedAt).toBeLessThan(2 * MINUTE);
});

test("a stream that falls silent is dropped and opened again", async () => {
  await watch();
  await beat(1);
  await wait(2 * HEARTBEAT_INTERVAL);
  expect(connections[0].signal.aborted).toBe(false);
  await wait(HEARTBEAT_INTERVAL);
  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test.each([
  [0, [1, 2, 4, 8, 15, 15]],
  [1, [4, 8, 16, 32, 60, 60]],
])("with a random draw of %d, retries come after %j seconds", async (draw, seconds) => {
  jest.spyOn(Math, "random").mockReturnValue(draw);
  await watch(502);
  await wait(4 * MINUTE);
  expect(gaps().slice(0, 6)).toEqual(seconds.map((each) => each * SECOND));
});

test("retries are quick again only after a connection that lasted", async () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  await watch();
  for (const seconds of [4, 8]) {
    connections.at(-1).say("resync");
    connections.at(-1).end();
    await wait(seconds * SECOND);
  }
  await beat(1);
  connections.at(-1).end();
  await wait(4 * SECOND);
  expect(gaps()).toEqual([4 * SECOND, 8 * SECOND, HEARTBEAT_INTERVAL + 4 * SECOND]);
});

test.each([
  ["refuses", 403],
  ["holds back", 200],
])(
  "behind a proxy that %s the stream, an app on screen checks once a minute",
  async (_, status) => {
    await watch(status);
    await wait(3 * MINUTE + SECOND);
    expect(fetchAlerts).toHaveBeenCalledTimes(3);
    focusManager.setFocused(false);
    await wait(3 * MINUTE);
    expect(fetchAlerts).toHaveBeenCalledTimes(3);
  },
);

test("a fetch that fails under a working stream is tried again, and until then is no check", async () => {
  await watch();
  const checkedAt = () => serverCache.getQueryState(alertsQuery.queryKey).dataUpdatedAt;
  const before = checkedAt();
  fetchAlerts.mockRejectedValue(new Error("Busy"));
  connections[0].say("alert");
  await beat(4);
  expect(checkedAt()).toBe(before);
  fetchAlerts.mockResolvedValue([]);
  await beat(1);
  expect(checkedAt()).toBeGreaterThan(before);
});

test("in a crowd, alerts are fetched at once and the Inbox waits its turn", async () => {
  jest.spyOn(Math, "random").mockReturnValue(0.5);
  await watch();
  const fetchInbox = jest.fn(async () => ({ pages: [], pageParams: [] }));
  const inbox = new QueryObserver(serverCache, { queryKey: INBOX_KEY, queryFn: fetchInbox });
  stops.push(inbox.subscribe(() => {}));
  await wait(0);
  fetchInbox.mockClear();
  connections[0].say("alert", 30 * SECOND);
  connections[0].say("notification", 30 * SECOND);
  await wait(14 * SECOND);
  expect([fetchAlerts.mock.calls.length, fetchInbox.mock.calls.length]).toEqual([1, 0]);
  await wait(2 * SECOND);
  expect([fetchAlerts.mock.calls.length, fetchInbox.mock.calls.length]).toEqual([1, 1]);
});
