import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import sharp from "sharp";
import { expect, test } from "vitest";
import { testConsole } from "../support";

test("a post's pictures keep their alt text and follow its audience", async () => {
  const { admin, guest } = await testConsole();
  const create = { width: 40, height: 30, channels: 3, background: "teal" };
  const { key } = await admin.upload(await sharp({ create }).png().toBuffer(), "river.png");
  const { id } = await admin.publish({ imageKeys: [key], imageAlts: { [key]: "The river" } });
  expect((await guest.send("GET", `/media/${key}`)).status).toBe(200);
  const changes = { imageKeys: [key], audienceGroupIds: [BUILT_IN_GROUPS.staff] };
  const { images } = await admin.patch(`/admin/posts/${id}`, changes);
  expect(images).toMatchObject([{ key, alt: "The river", width: 40, height: 30 }]);
  expect((await guest.send("GET", `/media/${key}`)).status).toBe(404);
  const asDocument = await admin.send("PATCH", `/admin/posts/${id}`, { documentKey: key });
  expect(asDocument.body.fields).toHaveProperty("documentKey");
});
