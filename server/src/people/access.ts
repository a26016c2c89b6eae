import { type AccessChange, groupsAfterRoleChange } from "@tribal-news/contract";
import { announceAccount, loadUserRow, type UserRow } from "../accounts/users";
import { checkGroupsExist } from "../audience";
import type { Db, Tx } from "../db/schema";
import { conflict, invalid } from "../http/refusal";
import { groupIdsOfPerson, setGroups } from "./memberships";

export async function administratorExists(db: Db, besides: string = ""): Promise<boolean> {
  const found = await db
    .selectFrom("users")
    .select("id")
    .where("role", "=", "admin")
    .where("id", "!=", besides)
    .limit(1)
    .executeTakeFirst();
  return found !== undefined;
}

export async function checkNotLastAdministrator(db: Db, user: UserRow): Promise<void> {
  if (user.role !== "admin" || (await administratorExists(db, user.id))) return;
  throw conflict(
    "last_administrator",
    "This is the only administrator. Make someone else an administrator first.",
  );
}

export async function changeAccess(tx: Tx, userId: string, change: AccessChange): Promise<void> {
  const user = await loadUserRow(tx, userId);
  await checkGroupsExist(tx, change.groupIds ?? [], "groupIds");
  const groupIds = change.groupIds ?? (await groupIdsOfPerson(tx, userId));
  const { role } = change;
  if (role) {
    if (role !== "admin") await checkNotLastAdministrator(tx, user);
    await tx.updateTable("users").set({ role }).where("id", "=", userId).execute();
  }
  await setGroups(tx, userId, groupsAfterRoleChange(groupIds, user.role, role));
  announceAccount(tx, userId);
}

export async function addToGroup(tx: Tx, groupId: string, userIds: string[]): Promise<void> {
  const people = await tx.selectFrom("users").select("id").where("id", "in", userIds).execute();
  if (people.length < new Set(userIds).size) {
    throw invalid({ userIds: "One of these people no longer has an account. Choose again." });
  }
  for (const { id } of people) {
    await setGroups(tx, id, [...(await groupIdsOfPerson(tx, id)), groupId]);
    announceAccount(tx, id);
  }
}
