import type { AddressInfo } from "node:net";
import compress from "@fastify/compress";
import { MINUTE } from "@tribal-news/contract";
import Fastify, { type FastifyInstance, type FastifyServerOptions, LogController } from "fastify";
import { serializerCompiler } from "fastify-type-provider-zod";
import { type AccessTokens, createAccessTokens } from "./accounts/accessTokens";
import { accountRoutes } from "./accounts/routes";
import { alertRoutes } from "./alerts/routes";
import { communityRoutes } from "./community/routes";
import type { Store } from "./db/store";
import { feedRoutes } from "./feed/routes";
import { formRoutes } from "./forms/routes";
import { groupRoutes } from "./groups/routes";
import { guardRoutes } from "./http/access";
import { describeRoutes } from "./http/description";
import { answerErrors, refuseConnection, sendProblem } from "./http/errors";
import { setDefaultHeaders } from "./http/headers";
import { healthRoutes } from "./http/health";
import { CONNECTION_LIMITS, isNearestProxy, limitWrites } from "./http/limits";
import { takeReadsInTurn } from "./http/turns";
import { webAppRoutes, type WebBuild } from "./http/webApp";
import { clearOldKeys } from "./http/writeOnce";
import { Jobs } from "./jobs";
import { likeRoutes } from "./likes/routes";
import { liveRoutes } from "./live/routes";
import { alertMailRoutes } from "./mail/routes";
import { mediaRoutes } from "./media/routes";
import { notificationRoutes } from "./notifications/routes";
import { peopleRoutes } from "./people/routes";
import { postRoutes } from "./posts/routes";
import { publicRoutes } from "./public/routes";
import { requestRoutes } from "./requests/routes";
import { loadSecret } from "./secret";
import type { Settings } from "./settings";
import { ticketRoutes } from "./tickets/routes";

declare module "fastify" {
  interface FastifyInstance {
    settings: Settings;
    store: Store;
    secret: string;
    accessTokens: AccessTokens;
    jobs: Jobs;
    /** The address to put in links, with no slash at the end. */
    publicUrl(): string;
  }
}

const SUBJECTS = [
  healthRoutes,
  communityRoutes,
  accountRoutes,
  peopleRoutes,
  groupRoutes,
  feedRoutes,
  postRoutes,
  alertRoutes,
  likeRoutes,
  mediaRoutes,
  notificationRoutes,
  alertMailRoutes,
  liveRoutes,
  publicRoutes,
  formRoutes,
  requestRoutes,
  ticketRoutes,
];

export interface AppOptions extends Partial<WebBuild> {
  settings: Settings;
  store: Store;
  logger?: FastifyServerOptions["logger"];
}

/** Builds the server. The caller listens, starts `app.jobs`, and closes the store afterwards. */
export async function buildApp({
  settings,
  store,
  webDir,
  sentryDsn,
  logger,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy && isNearestProxy,
    frameworkErrors: sendProblem,
    clientErrorHandler: refuseConnection,
    // The store stays open until the last reply, so a request that arrives while closing is served.
    return503OnClosing: false,
    ...CONNECTION_LIMITS,
  });
  const secret = await loadSecret(settings.dataDir);
  app.decorate("settings", settings);
  app.decorate("store", store);
  app.decorate("secret", secret);
  app.decorate("accessTokens", createAccessTokens(secret));
  app.decorate("jobs", new Jobs(app.log));
  app.decorate("publicUrl", () => {
    const port = (app.server.address() as AddressInfo | null)?.port ?? settings.port;
    const host = settings.host.includes(":") ? `[${settings.host}]` : settings.host;
    return settings.publicUrl ?? `http://${host}:${port}`;
  });
  app.addHook("preClose", () => app.jobs.stop());
  app.jobs.every(60 * MINUTE, "clear old idempotency keys", () => clearOldKeys(store));

  app.setSerializerCompiler(serializerCompiler);
  answerErrors(app);
  takeReadsInTurn(app);
  setDefaultHeaders(app);
  guardRoutes(app);
  await limitWrites(app);
  // A compression stream for each reply costs a crowd far more time and memory than one call does.
  await app.register(compress, { globalDecompression: false, syncThreshold: 64 * 1024 });
  await describeRoutes(app);
  for (const routes of SUBJECTS) app.register(routes);
  if (webDir) app.register(webAppRoutes, { webDir, sentryDsn });
  return app;
}
