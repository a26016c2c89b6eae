import { randomUUID } from "node:crypto";
import { HOUR } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { sendAlert, STAFF } from "../notifications/support";
import { setClock, testCommunity } from "../support";

test("each reader's alerts are those of their feed, and expire on the dot", async () => {
  const community = await testCommunity();
  const admin = await community.join({ role: "admin" });
  const expiry = Date.now() + HOUR;
  const expiresAt = new Date(expiry).toISOString();
  await admin.publish();
  await sendAlert(admin, { title: "Road", alert: { severity: "advisory", expiresAt } });
  await sendAlert(admin, { title: "Office", audienceGroupIds: [STAFF] });

  for (const [reader, titles] of [
    [admin, ["Office", "Road"]],
    [await community.join(), ["Road"]],
    [community.guest, ["Road"]],
  ]) {
    const { alerts } = await reader.get("/feed");
    expect(alerts.map(({ title }) => title)).toEqual(titles);
    expect(await reader.get("/alerts")).toEqual({ items: alerts, nextCursor: null });
  }

  const { etag } = (await community.guest.send("GET", "/alerts")).headers;
  const askAgain = () =>
    community.guest.send("GET", "/alerts", undefined, { "if-none-match": etag });
  expect((await askAgain()).status).toBe(304);
  setClock(expiry);
  expect((await askAgain()).body.items).toMatchObject([{ alert: { ending: "expired" } }]);
});

test("a receipt tells only the sender that a write was stored", async () => {
  const community = await testCommunity();
  const sender = await community.join({ role: "admin" });
  const colleague = await community.join({ role: "admin" });
  const key = randomUUID();
  const notice = { topic: "general", title: "Office closed", body: "Words", audienceGroupIds: [] };
  expect(await sender.get(`/admin/receipts/${key}`)).toEqual({ wasStored: false });
  await sender.post("/admin/notifications", notice, { "idempotency-key": key });
  expect(await sender.get(`/admin/receipts/${key}`)).toEqual({ wasStored: true });
  expect(await colleague.get(`/admin/receipts/${key}`)).toEqual({ wasStored: false });
});
