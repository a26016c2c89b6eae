import { ENDED_ALERT_LINGERS } from "@tribal-news/contract";
import { sql } from "kysely";
import type { Db } from "../db/schema";

/** The next instant at which some feed page changes with no write: Infinity if none will. */
export async function nextScheduledChange(db: Db, now: number): Promise<number> {
  const lingers = sql.lit(ENDED_ALERT_LINGERS);
  const { rows } = await sql<{ at: number | null }>`
    select min("dueAt") as at from posts where "dueAt" > ${now}
    union all
    select min("alertEndsAt") + ${lingers} from posts
      where "alertEndsAt" > ${now - ENDED_ALERT_LINGERS}
    union all
    select min("leavesAt") from "shelfEntries" where "leavesAt" > ${now}`.execute(db);
  return Math.min(...rows.map((row) => row.at ?? Infinity));
}
