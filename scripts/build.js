// Builds dist/: the command line every time, and the web app when it is missing or its sources changed.
import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { ensureInstalled, ROOT, run } from "./project.js";

const WEB_SOURCES = ["contract/src", "mobile", "scripts/build-web.js", "package-lock.json"];
const NOT_SOURCE = /^(\.expo|node_modules|__tests__|__mocks__|ios|android|dist)$/;
const STAMP = join(ROOT, ".cache/web-build.sha256");

function filesIn(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  const names = readdirSync(join(ROOT, path)).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesIn(join(path, name)));
}

function fingerprint() {
  const settings = Object.entries(process.env).filter(([name]) =>
    /^(EXPO_PUBLIC_|APP_NAME$)/.test(name),
  );
  const hash = createHash("sha256").update(JSON.stringify(settings.sort()));
  for (const path of WEB_SOURCES.flatMap(filesIn)) {
    hash.update(path).update(readFileSync(join(ROOT, path)));
  }
  return hash.digest("hex");
}

ensureInstalled();
const { bundleServer } = await import("./bundle.js");
await bundleServer("dist/cli.js");

const sources = fingerprint();
const isBuilt = existsSync(join(ROOT, "dist/web/sw.js")) && existsSync(STAMP);
if (!isBuilt || readFileSync(STAMP, "utf8") !== sources) {
  console.log("Building the web app. This takes a minute or two.");
  rmSync(STAMP, { force: true });
  if (!run("node scripts/build-web.js")) process.exit(1);
  mkdirSync(join(ROOT, ".cache"), { recursive: true });
  writeFileSync(STAMP, sources);
}
