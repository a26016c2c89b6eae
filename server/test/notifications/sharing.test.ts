import fc from "fast-check";
import { expect, test } from "vitest";
import { readAll, testConsole, titlesOf } from "../support";
import { BAND, sendNotice, STAFF } from "./support";

test("readers who share a cached Inbox each see their own items and marks, and no other's", async () => {
  const { admin, join } = await testConsole();
  const readers = [];
  for (const groupIds of [[BAND], [BAND], []]) {
    const client = await join({ groupIds });
    const ticket = await client.post("/tickets", { subject: "Help", text: "Please" });
    readers.push({ client, ticket, isInBand: groupIds.length > 0, expected: [] });
  }
  const step = fc.record({
    kind: fc.constantFrom("band", "post", "personal", "ticket", "read"),
    who: fc.nat(readers.length - 1),
  });

  for (const [index, { kind, who }] of fc.sample(step, { seed: 6, numRuns: 90 }).entries()) {
    const [one, title] = [readers[who], `${index}`];
    const reaches = (some) => some.forEach(({ expected }) => expected.unshift([title, false]));
    if (kind === "band") {
      await sendNotice(admin, { title, audienceGroupIds: [BAND] });
      reaches(readers.filter(({ isInBand }) => isInBand));
    } else if (kind === "post") {
      await admin.publish({ title, notify: true });
      reaches(readers);
    } else if (kind === "read") {
      const [newest] = (await one.client.get("/notifications")).items;
      if (!newest) continue;
      await one.client.post(`/notifications/${newest.id}/read`);
      one.expected[0][1] = true;
    } else {
      const aim =
        kind === "ticket"
          ? { targetType: "ticket", targetId: one.ticket.id }
          : { userId: one.client.user.id };
      await sendNotice(admin, { title, ...aim });
      reaches([one]);
    }
    const unread = one.expected.filter(([, isRead]) => !isRead).length;
    expect((await one.client.get("/notifications")).unread).toBe(unread);
  }

  for (const { client, expected } of readers) {
    const items = await readAll(client, "/notifications");
    expect(items.length).toBeGreaterThan(20);
    expect(items.map(({ title, readAt }) => [title, readAt !== null])).toEqual(expected);
  }
});

test("a notice about a form follows the form's audience from the very next request", async () => {
  const { admin, join } = await testConsole();
  const member = await join({ groupIds: [BAND] });
  const form = await admin.post("/admin/forms", {
    title: "Leave",
    fields: [{ key: "why", label: "Why", type: "text", required: false }],
    requiresSignature: false,
    audienceGroupIds: [BAND],
    open: true,
  });
  await sendNotice(admin, { title: "Apply", targetType: "form", targetId: form.id });
  expect(titlesOf(await member.get("/notifications"))).toEqual(["Apply"]);
  await admin.patch(`/admin/forms/${form.id}`, { audienceGroupIds: [STAFF] });
  expect(titlesOf(await member.get("/notifications"))).toEqual([]);
});
