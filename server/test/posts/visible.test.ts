import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { testCommunity } from "../support";

test("a phone learns which of its posts were edited, and nothing of those it may not see", async () => {
  const { guest, join } = await testCommunity();
  const admin = await join({ role: "admin" });
  const edit = ({ id }) => admin.patch(`/admin/posts/${id}`, { title: "Changed" });
  const plain = await admin.publish();
  const edited = await edit(await admin.publish());
  const hidden = await edit(await admin.publish({ audienceGroupIds: [BUILT_IN_GROUPS.staff] }));
  expect(await guest.post("/posts/visible", { ids: [plain.id, hidden.id, edited.id] })).toEqual({
    ids: [plain.id, edited.id],
    edits: { [edited.id]: edited.editedAt },
  });
});
