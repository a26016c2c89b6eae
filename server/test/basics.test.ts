import { expect, test } from "vitest";
import { inZone } from "@tribal-news/contract";
import { readSettings } from "../src/settings";
import { testCommunity, testConsole } from "./support";

test("the description lists the routes", async () => {
  const { guest } = await testCommunity();
  expect(await guest.get("/health")).toEqual({ ok: true });
  expect(Object.keys((await guest.get("/openapi.json")).paths)).toContain("/community");
});

test("Vancouver stays on daylight time in January 2027", async () => {
  const { guest } = await testCommunity();
  const { zoneRules } = await guest.get("/community");
  expect(inZone("2027-01-15T01:00:00Z", zoneRules).format("MMMM D, h:mm a")).toBe(
    "January 14, 6:00 pm",
  );
});

test("a blank filter counts as unset", async () => {
  const { admin } = await testConsole();
  for (const path of [
    "/admin/users?role=",
    "/admin/tickets?status=",
    "/admin/requests?internal=",
    "/requests?status=",
  ]) {
    expect(await admin.get(path)).toEqual(await admin.get(path.split("?")[0]));
  }
});

test("a password that would send an address to another host is refused, and not shown", () => {
  const read = (password) => () =>
    readSettings({ DATABASE_URL: `postgres://news:${password}@127.0.0.1/news` });
  expect(read("p@ss/word")).toThrow(/^DATABASE_URL needs its password percent-encoded: [^@]*$/);
  expect(read("p%40ss%2Fword")).not.toThrow();
});

test("every bad setting is named at start", () => {
  expect(() => readSettings({ PORT: "eighty", SMTP_URL: "mail.example.org" })).toThrow(
    /PORT must be a whole number.*\nSMTP_URL must start with smtp/,
  );
});
