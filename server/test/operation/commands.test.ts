import { once } from "node:events";
import { existsSync, readdirSync, statSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { afterAll, beforeAll, expect, test } from "vitest";
import { pdf } from "../media/files";
import { listen } from "../notifications/support";
import { newStore, PASSWORD, scratchFolder } from "../support";
import { buildCommand } from "../support/commandLine";
import { freePort } from "../support/postgresCluster";
import { killUnderWrites } from "./crashes";

let command;
beforeAll(async () => void (command = await buildCommand()));
afterAll(() => command.remove());

test("a new server prints a set-up link until there is an administrator, and keeps its files private", async () => {
  const env = await newStore();
  const first = await command.serve(env);
  expect(first.output).toMatch(/No mail is being sent[^]*\/app\/setup\?token=/);
  expect((await first.guest.send("GET", "/")).headers.location).toBe("/app/");
  expect(await first.guest.get("/app/feed")).toBe("<title>App</title>");
  expect((await command.addAdministrator("Chief@Example.org", env)).code).toBe(0);
  await (await first.signIn("chief@example.org")).upload(pdf(), "paper.pdf");
  for (const name of ["", ...readdirSync(env.DATA_DIR, { recursive: true })]) {
    expect(statSync(join(env.DATA_DIR, name)).mode & 0o077, name).toBe(0);
  }
  expect((await first.stop()).code).toBe(0);
  expect((await command.serve(env)).output).not.toContain("setup");
});

test("a stop finishes the request in hand and does not wait for live streams", async () => {
  const env = await newStore();
  await command.addAdministrator("chief@example.org", env);
  const server = await command.serve(env);
  await listen(server);
  const body = JSON.stringify({ email: "chief@example.org", password: PASSWORD });
  const headers = { "content-type": "application/json", expect: "100-continue" };
  const slow = request(`${server.url}/auth/login`, { method: "POST", headers });
  await once(slow, "continue");
  const stopped = server.stop();
  await setTimeout(300);
  const [reply] = await once(slow.end(body), "response");
  expect(reply.resume().statusCode).toBe(200);
  expect((await stopped).code).toBe(0);
});

test("the demo ignores real settings, prints sign-ins that work, and leaves nothing", async () => {
  const real = join(scratchFolder(), "data");
  const closed = `127.0.0.1:${await freePort()}`;
  const demo = await command.serve(
    {
      DATA_DIR: real,
      HOST: "0.0.0.0",
      DATABASE_URL: `postgres://${closed}/x`,
      SMTP_URL: `smtp://${closed}`,
    },
    "demo",
  );
  expect(demo.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  const signIns = [...demo.output.matchAll(/^ {2}(\w+) +(\S+@\S+) +(.+?) {2}\(/gm)];
  expect(new Set(signIns.map(([, role]) => role)).size).toBe(4);
  for (const [, role, email, password] of signIns) {
    expect((await demo.signIn(email, password)).user.role).toBe(role);
  }
  expect((await demo.stop("SIGINT")).code).toBe(0);
  expect([real, /written to (.*)outbox/.exec(demo.output)[1]].filter(existsSync)).toEqual([]);
});

test("backup and restore move a running store", async () => {
  const [env, target, file] = [await newStore(), await newStore(), join(scratchFolder(), "b.tgz")];
  await command.addAdministrator("chief@example.org", env);
  const { id } = await (await (await command.serve(env)).signIn("chief@example.org")).publish();
  expect((await command.run(["backup", file], env)).output).toMatch(
    /so far\n[^]*Backed up \d+ records/,
  );
  expect((await command.run(["restore", file], target)).code).toBe(0);
  expect((await (await command.serve(target)).guest.get("/feed")).items).toMatchObject([{ id }]);
  expect(await command.run(["restore", file], target)).toMatchObject({
    code: 1,
    output: expect.stringMatching(/not empty/),
  });
});

test("each mistake gets a line of plain words, with no stack and no password", async () => {
  const env = await newStore();
  const { url } = await command.serve(env);
  const admin = ["admin", "--email", "chief@example.org", "--name", "Chief"];
  const nowhere = `postgres://news:hunter22@127.0.0.1:${await freePort()}/news`;
  for (const [args, settings, expected] of [
    [["serve"], { PORT: "eighty" }, /PORT must be a whole number/],
    [["serve"], { PORT: new URL(url).port }, /port is in use/],
    [["serve"], { DATABASE_URL: nowhere }, /Cannot open the database/],
    [admin, {}, /Set ADMIN_PASSWORD/],
    [admin, { ADMIN_PASSWORD: "short" }, /at least 8 characters/],
    [["restore", "absent.tar.gz"], {}, /There is no file/],
    [["backup", join(env.DATA_DIR, "absent", "b.tar.gz")], {}, /There is no folder/],
  ]) {
    const { code, output } = await command.run(args, { ...env, ...settings });
    expect(output).toMatch(expected);
    expect(output).not.toMatch(/hunter22|\n\s+at /);
    expect(code).toBe(1);
  }
}, 120_000);

test("kill -9 under mixed writes loses nothing and doubles nothing", async () => {
  const outcome = await killUnderWrites({ command, env: await newStore(), kills: 3, seed: 7 });
  expect(outcome.acknowledged).toBeGreaterThan(3);
  expect(outcome.faults).toEqual([]);
}, 120_000);
