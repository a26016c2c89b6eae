import type { Account } from "../audience";
import type { Db } from "../db/schema";

export interface Caller {
  account: Account;
  feedVersion: number;
}

/** Reads role and groups afresh on every request, so that a change holds from the very next one. */
export function callerFinder(db: Db): (sessionId: string) => Promise<Caller | null> {
  // Compiled once: building the query would cost more than running it.
  const query = db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .leftJoin("memberships", "memberships.userId", "users.id")
    .select((eb) => [
      "users.id",
      "users.role",
      "memberships.groupId",
      eb.selectFrom("community").select("feedVersion").$asScalar().$notNull().as("feedVersion"),
    ])
    .where("sessions.id", "=", "")
    .compile();

  return async (sessionId) => {
    const bound: typeof query = { ...query, parameters: [sessionId] };
    const { rows } = await db.executeQuery(bound);
    const [first] = rows;
    if (!first) return null;
    const groupIds = rows.flatMap((row) => row.groupId ?? []).sort();
    return {
      account: { id: first.id, sessionId, role: first.role, groupIds },
      feedVersion: first.feedVersion,
    };
  };
}
