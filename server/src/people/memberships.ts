import { toFlag } from "../db/columns";
import type { Db, Tx } from "../db/schema";

// Every change of membership goes through here, which keeps `memberCount` and `hasGroup` true.

export async function groupIdsOfPerson(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom("memberships")
    .select("groupId")
    .where("userId", "=", userId)
    .execute();
  return rows.map((row) => row.groupId);
}

async function changeMemberCount(tx: Tx, groupIds: string[], by: 1 | -1): Promise<void> {
  await tx
    .updateTable("groups")
    .set((eb) => ({ memberCount: eb("memberCount", "+", by) }))
    .where("id", "in", groupIds)
    .execute();
}

/** Puts a person in exactly these groups. */
export async function setGroups(tx: Tx, userId: string, groupIds: string[]): Promise<void> {
  const present = await groupIdsOfPerson(tx, userId);
  const joined = [...new Set(groupIds)].filter((id) => !present.includes(id));
  const left = present.filter((id) => !groupIds.includes(id));
  if (joined.length + left.length === 0) return;
  if (joined.length > 0) {
    await tx
      .insertInto("memberships")
      .values(joined.map((groupId) => ({ userId, groupId })))
      .execute();
    await changeMemberCount(tx, joined, 1);
  }
  if (left.length > 0) {
    await tx
      .deleteFrom("memberships")
      .where("userId", "=", userId)
      .where("groupId", "in", left)
      .execute();
    await changeMemberCount(tx, left, -1);
  }
  await tx
    .updateTable("users")
    .set({ hasGroup: toFlag(groupIds.length > 0) })
    .where("id", "=", userId)
    .execute();
}

/** Takes everyone out of a group that is about to be deleted. */
export async function emptyGroup(tx: Tx, groupId: string): Promise<void> {
  await tx
    .updateTable("users")
    .set({ hasGroup: 0 })
    .where("id", "in", tx.selectFrom("memberships").select("userId").where("groupId", "=", groupId))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("memberships")
            .select("groupId")
            .whereRef("userId", "=", "users.id")
            .where("groupId", "!=", groupId),
        ),
      ),
    )
    .execute();
  await tx.deleteFrom("memberships").where("groupId", "=", groupId).execute();
}
