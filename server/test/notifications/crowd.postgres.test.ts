import { setTimeout as pause } from "node:timers/promises";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { BURST, crowdedCommunity } from "./crowd";
import { until } from "./support";

test("reads do not pile up at a slow database, ahead of an alert", async () => {
  const { store, rush, started } = await crowdedCommunity();
  await store.write(async (tx) => {
    await sql`lock table community`.execute(tx);
    rush();
    await until(() => expect(started).not.toEqual([]));
    await pause(200);
    expect(started.length).toBeLessThan(BURST / 4);
  });
  await until(() => expect(started).toHaveLength(BURST));
});
