import type { FastifyInstance } from "fastify";

declare module "fastify" {
  interface FastifyInstance {
    /** True while callers are kept waiting, so that background work can leave them room. */
    isCrowded(): boolean;
  }
}

export const READS_A_TURN = { usually: 16, whileAccepting: 2 };
/** Past this, reads wait here rather than for a database connection, where writes would be behind them. */
const MAX_BACKLOG = 16;

/**
 * Node accepts one connection in each turn of its event loop, and would serve every open connection
 * in each. In a crowd, those who came first would keep the rest, and alert mail, waiting until they
 * were done. So a turn starts only a few reads, in order of arrival. Writes never wait here.
 */
export function takeReadsInTurn(app: FastifyInstance): void {
  const waiting: (() => void)[] = [];
  let room = READS_A_TURN.usually;
  let [hasAccepted, wasAccepting, isEndDue] = [false, false, false];

  function endSoon(): void {
    if (!isEndDue) setImmediate(endTurn);
    isEndDue = true;
  }

  function endTurn(): void {
    [wasAccepting, hasAccepted, isEndDue] = [hasAccepted, false, false];
    room = wasAccepting ? READS_A_TURN.whileAccepting : READS_A_TURN.usually;
    if (app.store.backlog() > MAX_BACKLOG) room = 0;
    if (wasAccepting) endSoon();
    else if (room === 0) setTimeout(endSoon);
    startReads();
  }

  function startReads(): void {
    for (const start of waiting.splice(0, room)) {
      room--;
      endSoon();
      start();
    }
  }

  app.decorate("isCrowded", () => wasAccepting || waiting.length > 0);
  app.server.on("connection", () => {
    hasAccepted = true;
    endSoon();
  });
  app.addHook("onRequest", (request, reply, done) => {
    if (request.method !== "GET") return done();
    waiting.push(() => {
      // Work for a caller who has given up would only make the next one give up too.
      if (request.socket.destroyed) reply.hijack();
      done();
    });
    startReads();
  });
}
