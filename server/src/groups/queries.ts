import { randomUUID } from "node:crypto";
import {
  BUILT_IN_GROUPS,
  type Group,
  type GroupChange,
  type GroupInput,
  MAX_GROUPS,
} from "@tribal-news/contract";
import { touchFeed } from "../community/queries";
import { announce } from "../db/changes";
import type { Db, Tx } from "../db/schema";
import { conflict, invalid, notFound } from "../http/refusal";
import { emptyGroup } from "../people/memberships";

const BUILT_IN_IDS: string[] = Object.values(BUILT_IN_GROUPS);
const names = new Intl.Collator("en", { sensitivity: "accent", numeric: true });

/** The built-in groups, then the others by name. */
export async function listGroups(db: Db): Promise<Group[]> {
  const rows = await db.selectFrom("groups").selectAll().orderBy("id").execute();
  const groups = rows.map((row) => ({ ...row, builtIn: BUILT_IN_IDS.includes(row.id) }));
  const added = groups
    .filter(({ builtIn }) => !builtIn)
    .sort((a, b) => names.compare(a.name, b.name));
  return [...groups.filter(({ builtIn }) => builtIn), ...added];
}

export async function loadGroup(db: Db, id: string): Promise<Group> {
  const group = (await listGroups(db)).find((candidate) => candidate.id === id);
  if (!group) throw notFound();
  return group;
}

// Two groups that read alike would send a post to the wrong people.
function checkNameIsFree(others: Group[], name: string): void {
  const asRead = (text: string): string => text.replace(/\s+/g, " ");
  if (others.some((group) => names.compare(asRead(group.name), asRead(name)) === 0)) {
    throw invalid({ name: "There is already a group with this name." });
  }
}

export async function createGroup(tx: Tx, { name, description = "" }: GroupInput): Promise<Group> {
  const groups = await listGroups(tx);
  checkNameIsFree(groups, name);
  if (groups.length >= MAX_GROUPS) {
    throw conflict("too_many_groups", `There can be at most ${MAX_GROUPS} groups.`);
  }
  const id = randomUUID();
  await tx.insertInto("groups").values({ id, name, description }).execute();
  return loadGroup(tx, id);
}

function announceToMembers(tx: Tx, groupId: string): void {
  announce(tx, { type: "account", id: null, audience: [groupId] });
}

export async function changeGroup(tx: Tx, id: string, change: GroupChange): Promise<Group> {
  const group = await loadGroup(tx, id);
  const { name = group.name, description = group.description } = change;
  if (name !== group.name) {
    checkNameIsFree(
      (await listGroups(tx)).filter((other) => other.id !== id),
      name,
    );
    await touchFeed(tx);
    announceToMembers(tx, id);
  }
  await tx.updateTable("groups").set({ name, description }).where("id", "=", id).execute();
  return { ...group, name, description };
}

const AIMED_THINGS = [
  ["postAudiences", "A post is aimed at this group. Change its audience first."],
  ["formAudiences", "A form is aimed at this group. Change its audience first."],
  [
    "notificationAudiences",
    "A notice was sent to this group, so it has to stay. You can rename it.",
  ],
] as const;

export async function deleteGroup(tx: Tx, id: string): Promise<void> {
  const { builtIn } = await loadGroup(tx, id);
  if (builtIn) throw conflict("built_in", "This group is built in and cannot be deleted.");
  for (const [table, message] of AIMED_THINGS) {
    const aims = tx.selectFrom(table).select("audienceKey").where("audienceKey", "=", id);
    if (await aims.limit(1).executeTakeFirst()) throw conflict("group_in_use", message);
  }
  await emptyGroup(tx, id);
  await tx.deleteFrom("groups").where("id", "=", id).execute();
  announceToMembers(tx, id);
}
