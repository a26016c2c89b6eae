import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync, existsSync, mkdtempSync, readdirSync, writeFileSync } from "node:fs";
import { rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import pg from "pg";

const DEBIAN_HOME = "/usr/lib/postgresql";

/** The folder that holds PostgreSQL's server programs, or undefined when they are not installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  return [
    ...versions.map((version) => join(DEBIAN_HOME, version, "bin")),
    ...process.env.PATH.split(delimiter),
  ].find((folder) => existsSync(join(folder, "initdb")));
}

export async function freePort() {
  const server = createServer();
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** A throw-away cluster on loopback. `durable` keeps fsync on, for tests of crashes. */
export async function startPostgres({ durable = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), "tribal-news-pg-"));
  const data = join(folder, "data");
  const password = randomUUID();
  writeFileSync(join(folder, "password"), password);
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync("id", [flag, "nobody"]));
  const owner = process.getuid?.() === 0 ? { uid: idOf("-u"), gid: idOf("-g") } : {};
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const run = (program, ...args) =>
    execFileSync(join(findPostgres(), program), ["-D", data, ...args], { ...owner, cwd: folder });

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -c fsync=${durable ? "on" : "off"}`;
  const start = () => run("pg_ctl", "start", "-w", "-l", join(folder, "log"), "-o", options);
  const stop = (mode = "immediate") => run("pg_ctl", "stop", "-w", "-m", mode);
  run(
    "initdb",
    "-U",
    "news",
    "-A",
    "password",
    "--pwfile=password",
    "-E",
    "UTF8",
    "--locale=C",
    "-N",
  );
  start();
  return {
    url: `postgres://news:${password}@127.0.0.1:${port}`,
    start,
    stop,
    // A suite's databases take many seconds to delete. Done in one call, that would stall Vitest's
    // own process past its deadline for ending the last worker.
    async remove() {
      stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** Makes an empty database in a cluster and returns its `DATABASE_URL`. */
export async function createDatabase(clusterUrl) {
  const name = `news_${randomUUID().replaceAll("-", "")}`;
  const client = new pg.Client(`${clusterUrl}/postgres`);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return `${clusterUrl}/${name}`;
}
