import type { OutgoingHttpHeaders } from "node:http";
import { HEARTBEAT_INTERVAL } from "@tribal-news/contract";
import { callerFinder } from "../accounts/caller";
import { tooMany } from "../http/refusal";
import type { Routes } from "../http/routes";
import { Switchboard } from "./switchboard";

const STREAM_HEADERS = {
  "content-type": "text/event-stream; charset=utf-8",
  // These two ask proxies neither to compress nor to gather the events.
  "cache-control": "private, no-store, no-transform",
  "x-accel-buffering": "no",
  connection: "close",
};

export const liveRoutes: Routes = async (app) => {
  const findCaller = callerFinder(app.store.db);
  const switchboard = new Switchboard(async (id) => (await findCaller(id))?.account ?? null);

  app.store.changes.on("change", (change) => switchboard.broadcast(change));
  app.jobs.every(HEARTBEAT_INTERVAL, "heartbeat", async () =>
    switchboard.broadcast({ type: "heartbeat", id: null }),
  );
  app.addHook("preClose", async () => switchboard.close());

  app.get(
    "/live",
    {
      config: { access: "reader" },
      exposeHeadRoute: false,
      schema: {
        produces: ["text/event-stream"],
        description: "Server-sent events that never end. Each one's data is `{ type, id }`.",
      },
    },
    async (request, reply) => {
      if (!switchboard.hasRoomFor(request.reader)) {
        throw tooMany("Live updates are full just now. The app will keep checking for news.");
      }
      const response = reply.headers(STREAM_HEADERS).hijack().raw;
      // A caller who left during the sign-in check would never be heard closing.
      if (request.socket.destroyed) return;
      request.socket.setTimeout(0);
      // The stream ends with its connection, and without chunks each event is one write, not four.
      response.removeHeader("transfer-encoding");
      response.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders);
      // Sent alone, the headers are kept as one string, and not as the pieces that they were made of.
      response.flushHeaders();
      switchboard.connect(response, request.reader);
    },
  );
};
