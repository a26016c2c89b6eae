// Fills a real 16 MB disk under a server, then frees it. Linux, as root: npx tsx scripts/full-disk-test.ts
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pdf } from "../server/test/media/files";
import { buildCommand } from "../server/test/support/commandLine";

const disk = mkdtempSync(join(tmpdir(), "tribal-news-disk-"));
execFileSync("mount", ["-t", "tmpfs", "-o", "size=16m", "tmpfs", disk]);
const command = await buildCommand();
try {
  const env = { DATA_DIR: join(disk, "data") };
  await command.addAdministrator("chief@example.org", env);
  const admin = await (await command.serve(env)).signIn("chief@example.org");
  await admin.publish();

  const filler = join(disk, "filler");
  assert.throws(() => writeFileSync(filler, Buffer.alloc(17 * 2 ** 20)), /ENOSPC/);
  await assert.rejects(admin.publish(), /507.*disk is full/);
  await assert.rejects(admin.upload(pdf(), "paper.pdf"), /507.*disk is full/);
  assert.equal((await admin.get("/feed")).items.length, 1);
  assert.match((await command.run(["backup", join(disk, "b.tar.gz")], env)).output, /disk is full/);

  rmSync(filler);
  await admin.publish();
  assert.equal((await admin.get("/feed")).items.length, 2);
  console.log("Full: writes got 507 and reading went on. Freed: writing went on, with no restart.");
} finally {
  await command.remove();
  execFileSync("umount", [disk]);
  rmSync(disk, { recursive: true });
}
