// Keeps a small store and a backup of this release for the upgrade test. Run it last before a release.
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { create } from "tar";
import { backUp } from "../server/src/backup/backUp";
import { RELEASE } from "../server/src/release";
import { contentsOf } from "../server/test/backup/contents";
import { startCommunity } from "../server/test/support/community";
import { furnish } from "../server/test/support/furnish";
import { ROOT } from "./project.js";

const folder = join(ROOT, "server/test/backup/releases", RELEASE);
mkdirSync(folder, { recursive: true });
const community = await startCommunity();
const { ids } = await furnish(community);
await community.stop();

const { tables, files } = await contentsOf(community.env);
const rowCounts = Object.fromEntries(
  Object.entries(tables).map(([name, rows]) => [name, rows.length]),
);
writeFileSync(
  join(folder, "contents.json"),
  `${JSON.stringify({ ids, files, rowCounts }, null, 2)}\n`,
);
await backUp(community.app.settings, join(folder, "backup.tar.gz"));
await create(
  { file: join(folder, "store.tar.gz"), cwd: community.dataDir, gzip: true, portable: true },
  ["community.sqlite", "media"],
);
await community.close();
console.log(`Wrote ${folder}`);
