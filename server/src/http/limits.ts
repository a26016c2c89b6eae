import type { Server } from "node:http";
import { BlockList, isIPv6 } from "node:net";
import rateLimit from "@fastify/rate-limit";
import { MAX_PUSH_TOKEN_LENGTH, MINUTE, SECOND } from "@tribal-news/contract";
import type { FastifyHttpOptions, FastifyInstance } from "fastify";
import { accountOf } from "./access";
import { invalid, tooMany } from "./refusal";

export const MAX_BODY_BYTES = 1024 * 1024;
const MAX_NESTING = 16;
const MAX_VALUES = 50_000;
export const MAX_WRITES_A_MINUTE = 1200;

export const CONNECTION_LIMITS = {
  bodyLimit: MAX_BODY_BYTES,
  http: { headersTimeout: 30 * SECOND, connectionsCheckingInterval: 5 * SECOND },
  connectionTimeout: 90 * SECOND,
  // Long enough for a 20 MB file on a weak signal.
  requestTimeout: 60 * MINUTE,
  routerOptions: { maxParamLength: MAX_PUSH_TOKEN_LENGTH },
} satisfies FastifyHttpOptions<Server>;

const LOCAL_NETWORKS = new BlockList();
for (const network of [
  "127.0.0.0/8",
  "10.0.0.0/8",
  "172.16.0.0/12",
  "192.168.0.0/16",
  "::1/128",
  "fc00::/7",
]) {
  const [address = "", prefix] = network.split("/");
  LOCAL_NETWORKS.addSubnet(address, Number(prefix), isIPv6(address) ? "ipv6" : "ipv4");
}

/** Only a proxy on the Nation's own network is believed: the rest of the header is the caller's word. */
export function isNearestProxy(address: string | undefined, hop: number): boolean {
  return hop === 0 && !!address && LOCAL_NETWORKS.check(address, isIPv6(address) ? "ipv6" : "ipv4");
}

/** Runs before the contract's schemas, whose work grows with every value that they are given. */
function checkShape(body: unknown): void {
  let seen = 0;
  function visit(value: unknown, depth: number): void {
    if (depth > MAX_NESTING) throw invalid({ body: `Nest at most ${MAX_NESTING} levels deep.` });
    if (++seen > MAX_VALUES) throw invalid({ body: `Send at most ${MAX_VALUES} values at once.` });
    if (!value || typeof value !== "object") return;
    for (const inner of Object.values(value)) visit(inner, depth + 1);
  }
  visit(body, 0);
}

/** Limits what a write may carry, and how often an account may write. Reads pass untouched. */
export async function limitWrites(app: FastifyInstance): Promise<void> {
  const parseJson = app.getDefaultJsonParser("error", "error");
  // Some clients name the JSON type on every request, with a body or without.
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => (text === "" ? done(null) : parseJson(request, text, done)),
  );

  // Also serves the routes that set `config.rateLimit`, which counts by network address.
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: () =>
      tooMany("Too many tries from this network. Wait ten minutes and try again."),
  });
  const countWrite = app.createRateLimit({
    max: MAX_WRITES_A_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: (request) => accountOf(request).id,
  });

  app.addHook("onRoute", (route) => {
    if (route.method === "GET" || route.method === "HEAD") return;
    route.preValidation = [route.preValidation ?? []]
      .flat()
      .concat(async ({ body }) => checkShape(body));
    route.onRequest = [route.onRequest ?? []].flat().concat(async (request, reply) => {
      // Nothing may stand between an administrator and an alert.
      if (!request.reader || request.reader.role === "admin") return;
      const count = await countWrite(request);
      if (count.isAllowed || !count.isExceeded) return;
      reply.header("retry-after", count.ttlInSeconds);
      throw tooMany("This account is sending too much at once. Try again in a minute.");
    });
  });
}
