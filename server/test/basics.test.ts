import { expect, test } from "vitest";
import { inZone } from "@tribal-news/contract";
import { readSettings } from "../src/settings";
import { testCommunity } from "./support";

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

test("every bad setting is named at start", () => {
  expect(() => readSettings({ PORT: "eighty", SMTP_URL: "mail.example.org" })).toThrow(
    /PORT must be a whole number.*\nSMTP_URL must start with smtp/,
  );
});
