import type { Community } from "@tribal-news/contract";
import type { Db, Tx } from "../db/schema";
import { findZone, machineZone } from "./zones";

export async function loadCommunity(db: Db): Promise<Omit<Community, "publicUrl">> {
  const { name, timeZone, phone, logoKey } = await db
    .selectFrom("community")
    .selectAll()
    .executeTakeFirstOrThrow();
  const zoneRules = (timeZone && findZone(timeZone)) || machineZone();
  return {
    name,
    timeZone: zoneRules.name,
    timeZoneConfirmed: !!timeZone,
    zoneRules,
    phone,
    logoKey,
  };
}

/** Call in any write that changes what a feed page holds: it lapses every server's cached pages. */
export async function touchFeed(tx: Tx): Promise<void> {
  await tx
    .updateTable("community")
    .set((eb) => ({ feedVersion: eb("feedVersion", "+", 1) }))
    .execute();
}
