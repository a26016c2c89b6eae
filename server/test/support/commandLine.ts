import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { bundleServer } from "../../../scripts/bundle.js";
import { ROOT } from "../../../scripts/project.js";
import { clientFor, PASSWORD } from "./client";

/** The real `tribal-news` command, freshly bundled, with one page in place of the web app. */
export async function buildCommand() {
  // Inside the project, so that the bundle finds its dependencies.
  mkdirSync(join(ROOT, ".cache"), { recursive: true });
  const folder = mkdtempSync(join(ROOT, ".cache", "command-"));
  mkdirSync(join(folder, "web"));
  writeFileSync(join(folder, "web", "index.html"), "<title>App</title>");
  await bundleServer(join(folder, "cli.js"));
  const running = new Set();

  function start(args, env) {
    const child = spawn(process.execPath, [join(folder, "cli.js"), ...args], {
      env: { PATH: process.env.PATH, PORT: "0", ...env },
      stdio: ["ignore", "pipe", "pipe"],
    });
    const task = { child, output: "" };
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (text) => (task.output += text));
    }
    task.ended = once(child, "close").then(([code]) => {
      running.delete(task);
      return { code, output: task.output };
    });
    task.stop = (signal = "SIGTERM") => (child.kill(signal), task.ended);
    running.add(task);
    return task;
  }

  const run = (args, env) => start(args, env).ended;

  return {
    /** Resolves to `{ code, output }`. */
    run,
    /** Resolves once the server has printed its address. */
    async serve(env, command = "serve") {
      const task = start([command], env);
      const url = await new Promise((resolve, reject) => {
        task.child.stdout.on("data", () => {
          const [, address] = /is at (\S+)\/app\//.exec(task.output) ?? [];
          if (address) resolve(address);
        });
        task.ended.then(({ output }) => reject(new Error(output)));
      });
      const guest = clientFor(url);
      const signIn = async (email, password = PASSWORD) =>
        clientFor(url, await guest.post("/auth/login", { email, password }));
      return Object.assign(task, { url, guest, signIn });
    },
    addAdministrator: (email, env) =>
      run(["admin", "--email", email, "--name", "Sample"], { ADMIN_PASSWORD: PASSWORD, ...env }),
    async remove() {
      await Promise.all([...running].map((task) => task.stop("SIGKILL")));
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
