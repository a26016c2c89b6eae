import { once } from "node:events";
import { connect } from "node:net";
import { onTestFinished } from "vitest";
import { READS_A_TURN } from "../../src/http/turns";
import { testCommunity } from "../support";

export const BURST = 20 * READS_A_TURN.usually;
const READ = "GET /feed HTTP/1.1\r\nHost: test\r\n\r\n";

/** A server that notes each request as it starts on it. `rush` sends reads on a connection that is already open. */
export async function crowdedCommunity() {
  const started = [];
  const community = await testCommunity({
    prepare: (app) => app.addHook("onRequest", async ({ url }) => void started.push(url)),
  });
  const socket = connect(new URL(community.url).port, "127.0.0.1").on("error", () => {});
  onTestFinished(() => socket.destroy());
  socket.write(READ);
  await once(socket, "data");
  started.length = 0;
  return { ...community, started, rush: () => socket.write(READ.repeat(BURST)) };
}
