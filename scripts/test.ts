// Every check, in turn: npm test [-- --complete] [STEP…]. With --complete, a missing program is a failure.
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { parseArgs } from "node:util";
import { CHROMIUM } from "../e2e/support/chromium";
import { findPostgres } from "../server/test/support/postgresCluster";
import { checkNativeProjects } from "./check-native-projects";
import { EXPO_ENV, MOBILE, ROOT, run } from "./project.js";

// Set to `production`, it would load React's build that cannot be tested.
delete process.env.NODE_ENV;

function inScratchFolder(work) {
  const folder = mkdtempSync(join(tmpdir(), "tribal-news-phone-"));
  try {
    return work(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

// Hermes's compiler refuses syntax that a phone cannot run. It is not shipped for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? "--no-bytecode" : "";
const exportPhones = (folder) =>
  run(`npx expo export -p ios -p android ${bytecode} --output-dir "${folder}"`, {
    cwd: MOBILE,
    env: EXPO_ENV,
  });

/** On a copy, because it rewrites package.json and adds the native projects. */
function prebuild(folder) {
  const app = join(folder, "mobile");
  const isCopied = (path) => !["node_modules", "ios", "android"].includes(basename(path));
  cpSync(MOBILE, app, { recursive: true, filter: isCopied });
  for (const path of ["package.json", "node_modules", "mobile/node_modules"]) {
    if (existsSync(join(ROOT, path))) symlinkSync(join(ROOT, path), join(folder, path));
  }
  const env = { ...EXPO_ENV, CI: "1" };
  return run("npx expo prebuild --no-install", { cwd: app, env }) && checkNativeProjects(app);
}

const hasChromium = existsSync(CHROMIUM.executablePath ?? "");
const STEPS = {
  lint: () => run("npx eslint . --max-warnings 0"),
  format: () => run("npx prettier --check ."),
  types: () => run("npx tsc") && run("npx tsc -p mobile"),
  server: () => run("npx vitest run"),
  app: () => run("npx jest", { cwd: MOBILE }),
  build: () => run("node scripts/build.js"),
  ...(hasChromium && { browser: () => run("node scripts/build.js") && run("npx playwright test") }),
  phones: () => inScratchFolder(exportPhones) && inScratchFolder(prebuild),
};
const leftOut = [
  !findPostgres() && "the server's tests on PostgreSQL, which is not installed",
  !hasChromium && "the browser tests, because Chromium is not installed",
].filter(Boolean);

const { values, positionals } = parseArgs({
  options: { complete: { type: "boolean" } },
  allowPositionals: true,
});
const unknown = positionals.filter((name) => !(name in STEPS));
if (unknown.length > 0) {
  console.error(
    `Cannot run ${unknown.join(", ")}. The steps here: ${Object.keys(STEPS).join(", ")}`,
  );
  process.exit(1);
}

const results = (positionals.length > 0 ? positionals : Object.keys(STEPS)).map((name) => {
  console.log(`\n=== ${name}`);
  const startedAt = Date.now();
  return { name, passed: STEPS[name](), seconds: Math.round((Date.now() - startedAt) / 1000) };
});

console.log("\n=== summary");
for (const { name, passed, seconds } of results) {
  console.log(`${passed ? "ok    " : "FAILED"} ${name} (${seconds} s)`);
}
for (const what of leftOut) console.log(`${values.complete ? "FAILED" : "LEFT OUT"} ${what}`);
const passed = results.filter((result) => result.passed).length;
const failed = results.length - passed + (values.complete ? leftOut.length : 0);
console.log(`steps: ${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
