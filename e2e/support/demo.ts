import { seedDemo } from "../../server/src/demo/seed";
import { clientFor } from "../../server/test/support/client";

/** Fills `community` with the demo, and gives a signed-in client for each role. */
export async function joinDemo(community) {
  const people = {};
  for (const { role, email, password } of await seedDemo(community.app)) {
    const session = await community.guest.post("/auth/login", { email, password });
    people[role] = clientFor(community.url, session);
  }
  return people;
}
