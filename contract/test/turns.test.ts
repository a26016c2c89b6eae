import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";
import { sharingTurns, takingTurns } from "../src";

test("work runs one piece at a time, and a failure does not stop the next", async () => {
  const inTurn = takingTurns();
  const order = [];
  const failing = inTurn(async () => {
    await setImmediate();
    order.push("first");
    throw new Error("Refused");
  });
  const next = inTurn(async () => order.push("second"));
  await expect(failing).rejects.toThrow("Refused");
  await next;
  expect(order).toEqual(["first", "second"]);
});

test("calls made during a run share one more run", async () => {
  let runs = 0;
  const later = [];
  const ask = sharingTurns(takingTurns(), async () => {
    if (++runs === 1) later.push(ask(), ask());
  });
  await Promise.all([ask(), ask()]);
  await Promise.all(later);
  expect(runs).toBe(2);
});
