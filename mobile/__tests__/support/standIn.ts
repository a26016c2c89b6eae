import { clientFor } from "../../../server/test/support/client";

export { PASSWORD } from "../../../server/test/support/client";

const started = [];

/** A fresh, empty community, which the app then talks to. See `server/test/standIn/faults.ts`. */
export async function startStandIn() {
  const control = clientFor(process.env.STAND_IN_URL);
  const { result: url } = await control.post("/start", {});
  const command = async (name, argument) =>
    (await control.post(`/${name}`, { url, argument })).result;
  process.env.EXPO_PUBLIC_API_URL = url;
  started.push(() => command("close"));
  return {
    url,
    guest: clientFor(url),
    join: async (person = {}) => clientFor(url, await command("join", person)),
    mail: () => command("mail"),
    runJobs: () => command("runJobs"),
    /** Every request so far, as "GET /feed". */
    calls: () => command("calls"),
    /** Replaces the faults in force. They hit the tests' own clients too. */
    fail: (...faults) => command("setFaults", faults),
    recover: () => command("setFaults", []),
  };
}

/** The same, with an administrator. */
export async function startOffice() {
  const standIn = await startStandIn();
  return { standIn, admin: await standIn.join({ role: "admin" }) };
}

export const closeStandIns = () => Promise.all(started.splice(0).map((close) => close()));
