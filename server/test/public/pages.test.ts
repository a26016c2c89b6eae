import { createHash } from "node:crypto";
import { gunzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { sendAlert, STAFF, updateAlert } from "../notifications/support";
import { setClock, testConsole } from "../support";

test("the front page leads with alerts, then the pin, and pages on to older posts", async () => {
  const { admin, guest } = await testConsole();
  await sendAlert(admin);
  await admin.publish({ title: "The pin", pinned: true });
  await admin.publish({ title: "The oldest", publishAt: "2020-01-01T00:00:00Z" });
  for (let count = 0; count < 20; count++) await admin.publish();

  const page = await guest.get("/public");
  expect(page).toMatch(/Evacuation order.*Leave now.*The pin.*A notice/s);
  expect(page).not.toContain("The oldest");
  const [, older] = /href="([^"]+)" rel="next"/.exec(page);
  expect(await guest.get(older)).toMatch(/Evacuation order.*The oldest/s);
});

test("an alert's page is small, has a preview, and allows nothing but its own style", async () => {
  const { admin, guest, url } = await testConsole();
  const { id } = await sendAlert(admin, { alert: { area: "North Road" } });
  const { body, bytes, headers } = await guest.send("GET", `/public/posts/${id}`);

  expect(bytes.length).toBeLessThan(14_000);
  expect(body).toContain('<meta property="og:title" content="EMERGENCY: Evacuation order">');
  expect(body).toContain(`<meta property="og:url" content="${url}/public/posts/${id}">`);
  expect(body).toContain(`href="/app/posts/${id}"`);
  expect(body).toContain('href="tel:2505550100"');
  const hash = createHash("sha256")
    .update(/<style>(.*)<\/style>/.exec(body)[1])
    .digest("base64");
  expect(headers["content-security-policy"]).toContain(
    `default-src 'none'; style-src 'sha256-${hash}'`,
  );
});

test("an ended alert's page says how it ended and no longer what to do", async () => {
  const { admin, guest } = await testConsole();
  const alert = await sendAlert(admin);
  await guest.get(`/public/posts/${alert.id}`);
  await updateAlert(admin, alert, { text: "Wrong button.", withdrawn: true });
  const page = await guest.get(`/public/posts/${alert.id}`);
  expect(page).toContain("sent in error");
  expect(page).not.toMatch(/Leave now|All clear/i);
});

test("what an administrator typed stays text", async () => {
  const { admin, guest } = await testConsole();
  const text = '"><script>alert(1)</script>';
  const body = `${text} [go](javascript:alert(1)) ![map](https://example.org/a.png)`;
  await sendAlert(admin, { title: text, alert: { instructions: text, area: text } });
  const { id } = await admin.publish({ category: "job", title: text, body, location: text });
  for (const path of ["/public", `/public/posts/${id}`]) {
    const page = await guest.get(path);
    expect(page).toContain("&quot;&gt;&lt;script&gt;");
    expect(page).not.toMatch(/<script|javascript:|example\.org/);
  }
});

test("an event's page gives its times in the Nation's zone", async () => {
  const { admin, guest } = await testConsole();
  const { id } = await admin.publish({ category: "event", eventStart: "2027-01-15T01:00:00Z" });
  expect(await guest.get(`/public/posts/${id}`)).toContain("Thursday, January 14, 2027 at 6:00 pm");
});

test("a page goes the moment that its post is restricted, and looks like one that never was", async () => {
  setClock("2027-03-01T10:00:00Z");
  const { admin, guest } = await testConsole();
  const { id } = await admin.publish();
  await guest.get(`/public/posts/${id}`);
  await admin.patch(`/admin/posts/${id}`, { audienceGroupIds: [STAFF] });

  const hidden = await guest.send("GET", `/public/posts/${id}`);
  expect(hidden).toMatchObject({ status: 404, body: expect.stringContaining("<h1>") });
  for (const other of [crypto.randomUUID(), id.slice(0, 9)]) {
    expect(await guest.send("GET", `/public/posts/${other}`)).toMatchObject({
      status: 404,
      body: hidden.body,
    });
  }
});

test("a page is sent compressed, and not again while it is unchanged", async () => {
  setClock("2027-03-01T10:00:00Z");
  const { admin, guest } = await testConsole();
  const { headers, bytes } = await guest.send("GET", "/public", undefined, {
    "accept-encoding": "gzip",
  });
  expect(gunzipSync(bytes).toString()).toContain("No posts yet");
  const again = () => guest.send("GET", "/public", undefined, { "if-none-match": headers.etag });
  expect((await again()).status).toBe(304);
  await sendAlert(admin);
  expect((await again()).status).toBe(200);
});
