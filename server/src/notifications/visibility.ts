import type { TargetType } from "@tribal-news/contract";
import { type Expression, expressionBuilder, type SqlBool } from "kysely";
import { postVisibleTo, type Reader, readerKeys } from "../audience";
import type { Tables } from "../db/schema";

/** Who may open these depends on the person, and not on groups alone. */
export const PERSONAL_TARGETS: TargetType[] = ["request", "ticket"];

/**
 * For `.where()` on `notifications`: its target, if it has one, is something that the reader may
 * open now. Each test is a scalar subquery, which PostgreSQL answers by key; given EXISTS here, it
 * may read the whole table instead.
 */
export function targetVisibleTo(reader: Reader, now: number): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, "notifications">();
  const targetId = eb.ref("notifications.targetId");
  const accountId = reader?.id ?? "";
  const isAdmin = reader?.role === "admin";
  const targets = {
    post: eb
      .selectFrom("posts")
      .select("posts.id")
      .where("posts.id", "=", targetId)
      .where(postVisibleTo(reader, now)),
    form: eb
      .selectFrom("formAudiences")
      .select("formId as id")
      .where("formId", "=", targetId)
      .where("formAudiences.audienceKey", "in", readerKeys(reader))
      .limit(1),
    request: eb
      .selectFrom("documentRequests")
      .select("documentRequests.id")
      .where("documentRequests.id", "=", targetId)
      .$if(!isAdmin, (own) =>
        own.where("recipientUserId", "=", accountId).where("internal", "=", 0),
      ),
    ticket: eb
      .selectFrom("tickets")
      .select("tickets.id")
      .where("tickets.id", "=", targetId)
      .$if(!isAdmin && reader?.role !== "support", (own) =>
        own.where("tickets.userId", "=", accountId),
      ),
  };
  return eb.or([
    eb("notifications.targetType", "is", null),
    ...Object.entries(targets).map(([type, found]) =>
      eb.and([
        eb(eb.ref("notifications.targetType").$castTo<string>(), "=", type),
        eb(found.$asScalar(), "is not", null),
      ]),
    ),
  ]);
}
