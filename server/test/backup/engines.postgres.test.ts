import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { backUp } from "../../src/backup/backUp";
import { restore } from "../../src/backup/restore";
import { readSettings } from "../../src/settings";
import { newStore, scratchFolder } from "../support";
import { startCommunity } from "../support/community";
import { furnish } from "../support/furnish";
import { contentsOf } from "./contents";

test("SQLite to PostgreSQL and back keeps every record and file", async () => {
  const community = await startCommunity();
  onTestFinished(community.close);
  await furnish(community);
  const original = await contentsOf(community.env);
  const file = join(scratchFolder(), "move.tar.gz");
  let from = community.env;
  for (const to of [await newStore(), { DATA_DIR: scratchFolder() }]) {
    await backUp(readSettings(from), file);
    await restore(readSettings(to), file);
    expect(await contentsOf(to)).toEqual(original);
    from = to;
  }
});
