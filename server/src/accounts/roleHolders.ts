import type { Role } from "@tribal-news/contract";
import type { Db } from "../db/schema";

/** The ids of everyone with one of these roles, which serve as audience keys. */
export async function roleHolders(db: Db, roles: Role[]): Promise<string[]> {
  const rows = await db.selectFrom("users").select("id").where("role", "in", roles).execute();
  return rows.map(({ id }) => id);
}
