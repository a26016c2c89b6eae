import { expect, test } from "vitest";
import { testCommunity } from "../support";
import { BAND, listen, sendAlert, sendNotice, STAFF, updateAlert } from "./support";

test("no restricted word or id reaches a guest or an outsider by route, stream, mail or page", async () => {
  const community = await testCommunity();
  const admin = await community.join({ role: "admin" });
  const outsider = await community.join({ groupIds: [BAND] });
  const readers = [community.guest, outsider];
  const streams = await Promise.all(readers.map((reader) => listen(community, reader)));

  const secret = { title: "Zebra", body: "Zebra", audienceGroupIds: [STAFF], notify: true };
  const event = await admin.publish({
    ...secret,
    category: "event",
    eventStart: "2099-01-01T00:00:00Z",
    pinned: true,
  });
  const alert = await sendAlert(admin, {
    ...secret,
    alert: { instructions: "Zebra", area: "Zebra" },
  });
  const updated = await updateAlert(admin, alert, { text: "Zebra" });
  const open = { ...secret, audienceGroupIds: [] };
  const unseen = [
    event,
    alert,
    await admin.publish({ ...open, status: "draft" }),
    await admin.publish({ ...open, publishAt: "2099-01-01T00:00:00Z" }),
    await sendNotice(admin, secret),
    await sendNotice(admin, { ...open, targetType: "post", targetId: event.id }),
    ...(await admin.get("/notifications")).items,
    ...updated.alert.updates,
  ];
  const last = await admin.publish();
  await community.app.jobs.runAll();
  for (const stream of streams) await stream.hears(last.id);

  const lists = [
    "/feed",
    "/feed?q=zebra",
    "/notifications",
    "/public",
    "/public/events.ics",
    "/public/alerts.atom",
    `/public/posts/${last.id}`,
  ];
  const recordPaths = (id) => [
    `/posts/${id}`,
    `/posts/${id}/event.ics`,
    `/public/posts/${id}`,
    `/public/alerts/${id}/${id}`,
    `/public/alerts/${alert.id}/${id}`,
  ];
  const received = streams.map(({ text }) => text);
  for (const reader of readers) {
    for (const path of lists) received.push(await reader.get(path));
    for (const path of unseen.flatMap(({ id }) => recordPaths(id))) {
      const { status, body } = await reader.send("GET", path);
      expect(status, path).toBe(404);
      received.push(body);
    }
  }
  // The public pages ignore a token, so a shared cache can never hold a member's view.
  for (const path of lists.slice(3)) received.push(await admin.get(path));

  const everything = JSON.stringify(received);
  for (const word of ["Zebra", STAFF, ...unseen.map(({ id }) => id)])
    expect(everything).not.toContain(word);
  expect(new Set((await community.mail()).map(({ to }) => to))).toEqual(
    new Set([admin.user.email]),
  );
});

test("an alert that is made public leaves its restricted wording behind", async () => {
  const { join, guest } = await testCommunity();
  const admin = await join({ role: "admin" });
  const alert = await sendAlert(admin, {
    title: "Zebra",
    audienceGroupIds: [STAFF],
    alert: { instructions: "Zebra" },
  });
  await updateAlert(admin, alert, {
    text: "Road closed.",
    title: "Closure",
    instructions: "Go round.",
  });
  await admin.patch(`/admin/posts/${alert.id}`, { audienceGroupIds: [] });

  for (const path of [
    "/notifications",
    "/public/alerts.atom",
    `/public/alerts/${alert.id}/${alert.id}`,
  ]) {
    const text = JSON.stringify(await guest.get(path));
    expect(text).toContain("Closure");
    expect(text).not.toContain("Zebra");
  }
});
