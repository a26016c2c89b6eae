// Kills a server under mixed writes, on both databases: npx tsx scripts/crash-test.ts [kills]
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { killUnderWrites } from "../server/test/operation/crashes";
import { buildCommand } from "../server/test/support/commandLine";
import { createDatabase, startPostgres } from "../server/test/support/postgresCluster";

const kills = Number(process.argv[2] ?? 100);
const seed = Number(process.env.SEED ?? Date.now() % 2 ** 31);
const command = await buildCommand();
const cluster = await startPostgres({ durable: true });
const folder = mkdtempSync(join(tmpdir(), "tribal-news-crashes-"));
try {
  const databases = { SQLite: {}, PostgreSQL: { DATABASE_URL: await createDatabase(cluster.url) } };
  for (const [name, database] of Object.entries(databases)) {
    const env = { ...database, DATA_DIR: join(folder, name) };
    const { acknowledged, cutOff, faults } = await killUnderWrites({ command, env, kills, seed });
    console.log(
      `${name}, seed ${seed}: ${kills} kills, ${acknowledged} writes acknowledged, ${cutOff} cut off and repeated, ${faults.length} faults`,
    );
    for (const fault of faults) console.log(`  ${fault}`);
    if (faults.length > 0) process.exitCode = 1;
  }
} finally {
  await command.remove();
  await cluster.remove();
  rmSync(folder, { recursive: true, force: true });
}
