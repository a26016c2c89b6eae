import { execFileSync } from "node:child_process";
import { join } from "node:path";

const cacheVersionWith = (settings) =>
  execFileSync(process.execPath, ["-p", "require('./metro.config').cacheVersion"], {
    cwd: join(__dirname, "../.."),
    env: { ...process.env, ...settings },
  }).toString();

test("a build with another server or DSN reuses no code compiled for the last one", () => {
  const builds = [
    { EXPO_PUBLIC_API_URL: "https://one.example.org" },
    { EXPO_PUBLIC_API_URL: "https://two.example.org" },
    { EXPO_PUBLIC_API_URL: "https://two.example.org", EXPO_PUBLIC_SENTRY_DSN: "https://k@s/1" },
  ];
  expect(new Set(builds.map(cacheVersionWith)).size).toBe(builds.length);
});
