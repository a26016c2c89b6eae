import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { PASSWORD, testCommunity } from "../support";

test("a person changes their name and topics, but not Emergency, their role or their groups", async () => {
  const member = await (await testCommunity()).join();
  await member.patch("/me", { topicPrefs: { jobs: false, emergency: false } });
  await member.patch("/me", {
    name: " Stó:lō Sample ",
    topicPrefs: { events: false },
    role: "admin",
    groupIds: [BUILT_IN_GROUPS.staff],
  });
  expect(await member.get("/me")).toMatchObject({
    name: "Stó:lō Sample",
    role: "member",
    groupIds: [],
    topicPrefs: { jobs: false, events: false, emergency: true, general: true },
  });
  expect((await member.send("PATCH", "/me", { name: "" })).body.fields).toHaveProperty("name");
});

test("a push token belongs to one account at a time, and goes with its sign-in", async () => {
  const community = await testCommunity();
  const [first, second] = [await community.join(), await community.join()];
  const token = `gateway[${"x".repeat(200)}]:/1`;
  const path = `/me/push-tokens/${encodeURIComponent(token)}`;
  const tokensOf = async (person) => (await person.get("/me")).pushTokens;
  await first.put(path);
  await second.put(path);
  await second.put(path);
  await first.delete(path);
  expect([await tokensOf(first), await tokensOf(second)]).toEqual([[], [token]]);
  await second.delete(path);
  expect(await tokensOf(second)).toEqual([]);

  await first.put(path);
  await community.guest.post("/auth/logout", first.session);
  const { user } = await community.guest.post("/auth/login", {
    email: first.user.email,
    password: PASSWORD,
  });
  expect(user.pushTokens).toEqual([]);
});

test("deleting an account needs its password, holds at once, and leaves its posts", async () => {
  const community = await testCommunity();
  const [author, admin] = [
    await community.join({ role: "admin" }),
    await community.join({ role: "admin" }),
  ];
  const post = await author.publish();
  await author.put(`/posts/${post.id}/like`);
  await author.post("/tickets", { subject: "Help", text: "Please" });
  await community.guest.get("/feed");

  const wrong = await author.send("DELETE", "/me", { password: "not it" });
  expect([wrong.status, Object.keys(wrong.body.fields)]).toEqual([422, ["password"]]);
  await author.delete("/me", { password: PASSWORD });

  expect((await author.send("GET", "/me")).status).toBe(401);
  expect((await community.guest.send("POST", "/auth/refresh", author.session)).status).toBe(401);
  expect((await community.guest.get("/feed")).items).toMatchObject([
    { id: post.id, authorId: null },
  ]);
  expect((await admin.get("/admin/tickets")).items).toEqual([]);
  expect((await admin.get("/admin/groups")).items[2]).toMatchObject({
    name: "Staff",
    memberCount: 1,
  });
  expect((await admin.send("DELETE", "/me", { password: PASSWORD })).status).toBe(409);
});

test("guessing the password to delete an account is limited, and ends no sign-in", async () => {
  const member = await (await testCommunity()).join();
  await Promise.all(
    Array.from({ length: 10 }, () => member.send("DELETE", "/me", { password: "wrong" })),
  );
  expect((await member.send("DELETE", "/me", { password: PASSWORD })).status).toBe(429);
  expect((await member.send("GET", "/me")).status).toBe(200);
});
