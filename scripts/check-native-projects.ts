import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const matches = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, name]) => name!).sort();

function checkAndroid(app: string): void {
  const manifest = readFileSync(join(app, "android/app/src/main/AndroidManifest.xml"), "utf8");
  const asked = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;
  assert.deepEqual(matches(manifest, asked), [
    "INTERNET",
    "READ_CALENDAR",
    "VIBRATE",
    "WRITE_CALENDAR",
  ]);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
}

function checkIos(app: string): void {
  const project = readdirSync(join(app, "ios")).find((name) => name.endsWith(".xcodeproj"))!;
  const name = project.replace(".xcodeproj", "");
  const read = (file: string): string => readFileSync(join(app, "ios", name, file), "utf8");
  const info = read("Info.plist");
  assert.deepEqual(matches(info, /<key>NS(\w+)UsageDescription</g), [
    "Calendars",
    "CalendarsFullAccess",
    "PhotoLibrary",
    "PhotoLibraryAdd",
  ]);
  assert.match(info, /<string>processing<\/string>/);
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false/);
  assert.match(read(`${name}.entitlements`), /time-sensitive<\/key>\s*<true/);
  assert.match(read("AppDelegate.swift"), /isExcludedFromBackup = true/);
}

/** Whether the projects that prebuild wrote in `app` ask for what the app uses and no more. */
export function checkNativeProjects(app: string): boolean {
  try {
    checkAndroid(app);
    checkIos(app);
    return true;
  } catch (error) {
    console.error(error);
    return false;
  }
}
