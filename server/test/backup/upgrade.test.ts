import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { extract } from "tar";
import { describe, expect, test } from "vitest";
import { restore } from "../../src/backup/restore";
import { readSettings } from "../../src/settings";
import { newStore, PASSWORD, scratchFolder, testCommunity } from "../support";
import { clientFor } from "../support/client";
import { contentsOf } from "./contents";

const RELEASES = fileURLToPath(new URL("releases", import.meta.url));

describe.each(readdirSync(RELEASES))("what release %s made", (release) => {
  const fixture = (name) => join(RELEASES, release, name);
  const { ids, files, rowCounts } = JSON.parse(readFileSync(fixture("contents.json"), "utf8"));

  async function expectWhole(env) {
    const { guest, url } = await testCommunity({ env });
    const contents = await contentsOf(env);
    expect(contents.files).toEqual(files);
    for (const [table, count] of Object.entries(rowCounts)) {
      expect(contents.tables[table].length, table).toBeGreaterThanOrEqual(count);
    }
    const session = await guest.post("/auth/login", {
      email: "member@example.org",
      password: PASSWORD,
    });
    const member = clientFor(url, session);
    expect((await member.get("/feed")).alerts).toMatchObject([{ id: ids.alert }]);
    expect((await member.get("/likes")).items).toMatchObject([{ title: "Stó:lō q̓ feast" }]);
    expect((await member.get(`/forms/${ids.form}`)).submission.answers).toMatchObject({
      name: "Wren",
    });
    expect((await member.get(`/tickets/${ids.ticket}`)).messages).toHaveLength(1);
    expect((await member.send("GET", `/media/${ids.paper}`)).status).toBe(200);
    expect((await member.send("GET", `/posts/${ids.staffPost}`)).status).toBe(404);
  }

  test("its store opens whole", async () => {
    const cwd = scratchFolder();
    await extract({ file: fixture("store.tar.gz"), cwd });
    await expectWhole({ DATA_DIR: cwd });
  });

  test("its backup restores whole", async () => {
    const env = await newStore();
    await restore(readSettings(env), fixture("backup.tar.gz"));
    await expectWhole(env);
  });
});
