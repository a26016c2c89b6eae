import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { testCommunity } from "../support";

async function start() {
  const community = await testCommunity();
  const admin = await community.join({ role: "admin", name: "Admin" });
  const group = await admin.post("/admin/groups", { name: "Elders" });
  return { community, admin, group, path: `/admin/groups/${group.id}` };
}

test("groups are listed with the built-in ones first, and no two share a name", async () => {
  const { admin, path } = await start();
  for (let turn = 0; turn < 2; turn++)
    await admin.post("/admin/groups", { name: "Council" }, { "idempotency-key": "once" });
  const { items } = await admin.get("/admin/groups");
  expect(items.map(({ name }) => name)).toEqual([
    "Community Members",
    "Band Members",
    "Staff",
    "Council",
    "Elders",
  ]);
  await expect(admin.post("/admin/groups", { name: "band  members" })).rejects.toThrow(/422/);
  expect(
    (await admin.send("POST", "/admin/groups", { name: " elders " })).body.fields,
  ).toHaveProperty("name");
  expect((await admin.send("PATCH", path, { name: "STAFF" })).status).toBe(422);
  expect(await admin.patch(path, { description: "Over 60" })).toMatchObject({
    name: "Elders",
    description: "Over 60",
  });
});

test("a new name shows in a feed that was already read", async () => {
  const { community, admin, group, path } = await start();
  const elder = await community.join({ groupIds: [group.id] });
  await admin.publish({ audienceGroupIds: [group.id] });
  await elder.get("/feed");
  await admin.patch(path, { name: "Knowledge Keepers" });
  expect(JSON.stringify(await elder.get("/feed"))).toContain("Knowledge Keepers");
});

test.each([
  ["a draft post", "/admin/posts", { category: "news", body: "Text", status: "draft" }],
  ["a notice", "/admin/notifications", { topic: "general", body: "Text" }],
  [
    "a form",
    "/admin/forms",
    {
      fields: [{ key: "a", label: "A", type: "text", required: false }],
      requiresSignature: false,
      open: false,
    },
  ],
])("a group that %s is aimed at cannot be deleted", async (_, route, fields) => {
  const { admin, group, path } = await start();
  await admin.post(route, { ...fields, title: "For Elders", audienceGroupIds: [group.id] });
  expect(await admin.send("DELETE", path)).toMatchObject({
    status: 409,
    body: { code: "group_in_use" },
  });
});

test("deleting a group puts those left in none first; built-in groups stay", async () => {
  const { community, admin, group, path } = await start();
  await community.join({ name: "Yan", groupIds: [group.id, BUILT_IN_GROUPS.band] });
  await community.join({ name: "Zoe", groupIds: [group.id] });
  await admin.delete(path);
  expect((await admin.get("/admin/users")).items.map(({ name }) => name)).toEqual([
    "Zoe",
    "Admin",
    "Yan",
  ]);
  expect((await admin.send("DELETE", path)).status).toBe(404);
  expect((await admin.send("DELETE", `/admin/groups/${BUILT_IN_GROUPS.band}`)).status).toBe(409);
});
