import { BUILT_IN_GROUPS, ROLES } from "@tribal-news/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { readAll, testCommunity } from "../support";

const { band, community: residents, staff } = BUILT_IN_GROUPS;

async function start() {
  const community = await testCommunity();
  const admin = await community.join({ role: "admin", name: "Zed Admin" });
  const change = (person, body) => admin.patch(`/admin/users/${person.user.id}`, body);
  async function names(query = {}) {
    const found = await readAll(admin, `/admin/users?${new URLSearchParams(query)}`);
    return found.map(({ name }) => name);
  }
  return { community, admin, change, names };
}

test("people in no group come first, then by name, each once across pages", async () => {
  const { community, names, admin } = await start();
  for (let turn = 0; turn < 22; turn++) await community.join({ name: "Same Name" });
  await community.join({ name: "Élise", groupIds: [band] });
  await community.join({ name: "abe", groupIds: [band] });
  expect(await names()).toEqual([...Array(22).fill("Same Name"), "abe", "Élise", "Zed Admin"]);
  expect(await names({ role: "admin" })).toEqual(["Zed Admin"]);
  for (const cursor of ["0_%00", "nonsense"])
    expect((await admin.send("GET", `/admin/users?cursor=${cursor}`)).status).toBe(422);
  expect((await admin.send("GET", "/admin/users?cursor=9999999999999_ab")).status).toBeLessThan(
    500,
  );
});

test("search finds names as a plain keyboard types them, and addresses as typed", async () => {
  const { community, names } = await start();
  const person = await community.join({ name: "Old Name", email: "m_t@example.org" });
  await person.patch("/me", { name: "Mélanie Tłı̨chǫ-O’Neil" });
  await community.join({ name: "ᐊᐱᐦ Sample", email: "mat@example.org" });
  for (const q of ["melanie", "TLICHO mel", "o'neil", " M_T@example.org "])
    expect(await names({ q })).toEqual(["Mélanie Tłı̨chǫ-O’Neil"]);
  expect(await names({ q: "ᐊᐱ" })).toEqual(["ᐊᐱᐦ Sample"]);
  for (const q of ["old", "%", "%@"]) expect(await names({ q })).toEqual([]);
});

test("the Staff group comes and goes with the role, from the very next request", async () => {
  const { community, admin, change } = await start();
  const person = await community.join({ groupIds: [band] });
  const post = await admin.publish({ audienceGroupIds: [staff] });
  const postStatus = async () => (await person.send("GET", `/posts/${post.id}`)).status;

  expect((await change(person, { role: "admin" })).groupIds).toEqual([band, staff]);
  expect(await postStatus()).toBe(200);
  expect((await change(person, { role: "staff" })).groupIds).toEqual([band, staff]);
  expect((await person.send("GET", "/admin/users")).status).toBe(403);
  expect((await change(person, { role: "support", groupIds: [band, staff] })).groupIds).toEqual([
    band,
  ]);
  expect(await postStatus()).toBe(404);
});

test("two administrators who demote each other at once leave one", async () => {
  const { community, admin } = await start();
  expect(
    (await admin.send("PATCH", `/admin/users/${admin.user.id}`, { role: "staff" })).status,
  ).toBe(409);
  const other = await community.join({ role: "admin" });
  const replies = await Promise.all([
    admin.send("PATCH", `/admin/users/${other.user.id}`, { role: "member" }),
    other.send("PATCH", `/admin/users/${admin.user.id}`, { role: "member" }),
  ]);
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

test("an unknown group or person is refused, and changes nothing", async () => {
  const { community, admin } = await start();
  const { user } = await community.join();
  const unknown = crypto.randomUUID();
  const { body } = await admin.send("PATCH", `/admin/users/${user.id}`, {
    role: "staff",
    groupIds: [unknown],
  });
  expect(body.fields).toHaveProperty("groupIds");
  expect(
    (await admin.send("POST", `/admin/groups/${band}/members`, { userIds: [user.id, unknown] }))
      .status,
  ).toBe(422);
  expect((await admin.send("PATCH", `/admin/users/${unknown}`, {})).status).toBe(404);
  expect((await admin.get("/admin/users")).items[0]).toEqual(user);
});

test("counts and order stay true through any changes of role and group", async () => {
  const { community, admin, change } = await start();
  const people = [await community.join(), await community.join(), await community.join()];
  const step = fc.record({
    chosen: fc.subarray(people, { minLength: 1 }),
    role: fc.option(fc.constantFrom(...ROLES), { nil: undefined }),
    groupIds: fc.option(fc.subarray([band, residents, staff]), { nil: undefined }),
    addTo: fc.option(fc.constantFrom(band, staff), { freq: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(step, async ({ chosen, addTo, ...access }) => {
      if (addTo)
        await admin.post(`/admin/groups/${addTo}/members`, {
          userIds: chosen.map(({ user }) => user.id),
        });
      else await change(chosen[0], access);

      const { items: users } = await admin.get("/admin/users");
      const grouped = users.map(({ groupIds }) => groupIds.length > 0);
      expect(grouped).toEqual(grouped.toSorted());
      for (const { id, memberCount } of (await admin.get("/admin/groups")).items) {
        expect(memberCount).toBe(users.filter(({ groupIds }) => groupIds.includes(id)).length);
      }
    }),
    { seed: 7, numRuns: 60 },
  );
});

test("an administrator who is taken out of Staff keeps the console and reads no staff posts", async () => {
  const community = await testCommunity();
  const [admin, contractor] = [
    await community.join({ role: "admin" }),
    await community.join({ role: "admin" }),
  ];
  const post = await admin.publish({ audienceGroupIds: [staff] });
  await admin.patch(`/admin/users/${contractor.user.id}`, { groupIds: [] });
  expect((await contractor.send("GET", `/posts/${post.id}`)).status).toBe(404);
  expect((await contractor.send("GET", "/admin/posts")).status).toBe(200);
});
