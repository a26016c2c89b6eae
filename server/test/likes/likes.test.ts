import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { testConsole } from "../support";

test("acceptance check 5: likes list newest first, can be repeated, and follow visibility", async () => {
  const { admin, join } = await testConsole();
  const member = await join();
  const [a, b] = [await admin.publish(), await admin.publish()];
  for (const post of [b, a, b]) await member.put(`/posts/${post.id}/like`);
  expect((await member.get("/likes")).items).toEqual([a, b]);
  await admin.patch(`/admin/posts/${a.id}`, { audienceGroupIds: [BUILT_IN_GROUPS.staff] });
  expect(await member.get("/likes/ids")).toEqual({ ids: [b.id] });
  expect((await member.send("PUT", `/posts/${a.id}/like`)).status).toBe(404);
  await member.delete(`/posts/${b.id}/like`);
  await member.delete(`/posts/${b.id}/like`);
  expect((await member.get("/likes")).items).toEqual([]);
});
