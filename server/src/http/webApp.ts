import { extname } from "node:path";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import type { FastifyPluginAsync } from "fastify";

const FINGERPRINTED = /^(_expo|assets)\//;

export interface WebBuild {
  /** The web build to serve under `/app/`. */
  webDir: string;
  /** Where that build sends its crash reports, if anywhere. */
  sentryDsn?: string;
}

export const webAppRoutes: FastifyPluginAsync<WebBuild> = async (app, { webDir, sentryDsn }) => {
  const crashReports = sentryDsn ? [new URL(sentryDsn).origin] : [];
  // Helmet writes to the raw reply, where the API's own policy would override it.
  app.addHook("onRequest", async (_, reply) => void reply.removeHeader("content-security-policy"));
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:", ...crashReports],
        frameSrc: ["'self'", "blob:"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  const options = { config: { access: "open" }, schema: { hide: true } } as const;
  for (const path of ["/", "/app"]) app.get(path, options, (_, reply) => reply.redirect("/app/"));
  app.get<{ Params: { "*": string } }>("/app/*", options, (request, reply) => {
    const path = request.params["*"];
    const lifetime = FINGERPRINTED.test(path) ? "public, max-age=31536000, immutable" : "no-cache";
    // A path without a file extension is one of the app's own screens.
    return reply.header("cache-control", lifetime).sendFile(extname(path) ? path : "index.html");
  });
};
