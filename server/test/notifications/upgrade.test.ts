import { fileURLToPath } from "node:url";
import { expect, test } from "vitest";
import { restore } from "../../src/backup/restore";
import { readSettings } from "../../src/settings";
import { newStore, PASSWORD, testCommunity } from "../support";
import { clientFor } from "../support/client";

const BACKUP = fileURLToPath(new URL("../backup/releases/0.1.0/backup.tar.gz", import.meta.url));

test("read marks and mail counts from release 0.1.0 carry over", async () => {
  const env = await newStore();
  await restore(readSettings(env), BACKUP);
  const { guest, url, join, store } = await testCommunity({ env });
  const credentials = { email: "member@example.org", password: PASSWORD };
  const member = clientFor(url, await guest.post("/auth/login", credentials));
  const admin = await join({ role: "admin" });

  const [mark] = await store.db.selectFrom("notificationReads").selectAll().execute();
  const { items } = await member.get("/notifications");
  expect(items.filter(({ readAt }) => readAt).map(({ id }) => id)).toEqual([mark.notificationId]);

  const letters = await store.db.selectFrom("alertLetters").selectAll().execute();
  expect(await admin.get(`/admin/posts/${letters[0].postId}/delivery`)).toMatchObject({
    addressed: letters.length,
    waiting: 0,
  });
});
