import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { ensureAdministrator } from "../../src/accounts/administrator";
import { setupLink } from "../../src/accounts/setup";
import { PASSWORD, testCommunity } from "../support";

const administrator = { name: "First Admin", email: "first@example.org", password: PASSWORD };
const nation = { name: "Cedar Lake Nation", timeZone: "America/Regina", phone: "(306) 555-0100" };

test("the set-up link names the Nation and makes the first administrator, once", async () => {
  const { app, guest, url } = await testCommunity();
  const link = await setupLink(app);
  expect(link).toContain(`${url}/app/setup?token=`);
  const token = new URL(link).searchParams.get("token");
  const setUp = (fields) =>
    guest.send("POST", "/setup", { ...nation, administrator, token, ...fields });

  for (const wrong of ["", token.slice(0, -2), "0".repeat(64)])
    expect((await setUp({ token: wrong })).status).toBe(403);
  expect((await setUp({ timeZone: "Pacific Time" })).body.fields).toHaveProperty("timeZone");

  const replies = await Promise.all([setUp(), setUp()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(replies.find(({ status }) => status === 200).body.user).toMatchObject({
    role: "admin",
    groupIds: [BUILT_IN_GROUPS.staff],
  });
  expect(await guest.get("/community")).toMatchObject({ ...nation, timeZoneConfirmed: true });
  expect(await setupLink(app)).toBeNull();
});

test("restoring an administrator keeps the account and ends its earlier sign-ins", async () => {
  const community = await testCommunity();
  const member = await community.join({
    email: administrator.email,
    groupIds: [BUILT_IN_GROUPS.band],
  });
  const restored = { ...administrator, email: " FIRST@example.org", password: "a new password" };
  await expect(
    ensureAdministrator(community.store, { ...restored, password: "short" }),
  ).rejects.toThrow("password: Use at least 8");
  await ensureAdministrator(community.store, restored);

  expect((await member.send("GET", "/me")).status).toBe(401);
  expect((await community.guest.post("/auth/login", restored)).user).toMatchObject({
    id: member.user.id,
    name: "First Admin",
    role: "admin",
    groupNames: ["Band Members", "Staff"],
  });
});
