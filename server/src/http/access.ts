import type { Role } from "@tribal-news/contract";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { callerFinder } from "../accounts/caller";
import type { Account, Reader } from "../audience";
import { forbidden, notSignedIn } from "./refusal";

/**
 * Who may call a route, set as `config: { access }`. Without it a route needs an account, and one
 * under `/admin/` an administrator. `open` ignores any token; `reader` serves guests and accounts.
 */
type Access = "open" | "reader" | "account" | "support" | "admin";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    reader: Reader;
    /** Read along with the account, to save the feed a query. Null for a guest. */
    feedVersion: number | null;
  }
}

const ALLOWED_ROLES: Partial<Record<Access, Role[]>> = {
  admin: ["admin"],
  support: ["admin", "support"],
};

export function guardRoutes(app: FastifyInstance): void {
  const findCaller = callerFinder(app.store.db);
  app.decorateRequest("reader", null);
  app.decorateRequest("feedVersion", null);

  app.addHook("onRequest", async (request) => {
    const { config, url } = request.routeOptions;
    if (url === undefined) return;
    const access = config.access ?? (url.startsWith("/admin/") ? "admin" : "account");
    const { authorization } = request.headers;
    if (access === "open" || (access === "reader" && authorization === undefined)) return;

    const sessionId = app.accessTokens.sessionIdIn(authorization);
    const caller = sessionId && (await findCaller(sessionId));
    if (!caller) throw notSignedIn();
    if (ALLOWED_ROLES[access]?.includes(caller.account.role) === false) throw forbidden();
    request.reader = caller.account;
    request.feedVersion = caller.feedVersion;
  });
}

/** The caller of a route that needs an account. */
export function accountOf(request: Pick<FastifyRequest, "reader">): Account {
  if (!request.reader) throw notSignedIn();
  return request.reader;
}
