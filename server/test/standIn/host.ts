// The stand-in for the app's tests: the real routes on in-memory databases, behind a fault switch.
// It runs in a process of its own because Jest's phone presets cannot load the server.
import Fastify from "fastify";
import { startCommunity } from "../support/community";
import { addFaultSwitch } from "./faults";

const running = new Map();

const COMMANDS = {
  async start() {
    let state;
    const community = await startCommunity({
      inMemory: true,
      prepare: (app) => (state = addFaultSwitch(app)),
    });
    community.app.jobs.start();
    running.set(community.url, { community, state });
    return community.url;
  },
  join: async ({ community }, person) => (await community.join(person)).session,
  mail: ({ community }) => community.mail(),
  runJobs: ({ community }) => community.app.jobs.runAll(),
  calls: ({ state }) => state.calls,
  setFaults({ community, state }, faults) {
    state.faults = faults;
    // Losing the network ends open streams too.
    if (faults.some(({ kind, path }) => kind === "cut" && !path))
      community.app.server.closeAllConnections();
  },
  close({ community }) {
    running.delete(community.url);
    return community.close();
  },
};

const control = Fastify();
control.post("/:command", async ({ params, body }) => ({
  result: await COMMANDS[params.command](running.get(body.url), body.argument),
}));
process.send(await control.listen({ host: "127.0.0.1", port: 0 }));
process.on("disconnect", () => process.exit());
