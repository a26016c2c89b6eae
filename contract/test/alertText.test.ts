import { expect, test } from "vitest";
import { alertAsText } from "../src";

const community = {
  name: "Sample Nation",
  phone: "250-555-0100",
  publicUrl: "https://news.example.org",
  zoneRules: { name: "Fixed", untils: [], offsets: [-420] },
};

const textOf = (alert, post) =>
  alertAsText(
    {
      id: "1",
      title: "Wildfire",
      body: "Pets are **welcome**.",
      audienceGroupIds: [],
      alert: {
        severity: "emergency",
        instructions: "Leave now.",
        area: "North Road",
        expiresAt: null,
        updatedAt: "2027-07-01T21:05:00Z",
        endedAt: null,
        ending: null,
        updates: [],
        ...alert,
      },
      ...post,
    },
    community,
  );

test("an alert in effect leads with what to do", () => {
  expect(textOf()).toBe(`EMERGENCY: Wildfire

What to do: Leave now.

Area: North Road

Pets are welcome.

From Sample Nation, as of Thursday, July 1, 2027 at 2:05 pm.
Band office: 250-555-0100
Latest: https://news.example.org/public/posts/1`);
});

test.each([
  ["allClear", /^ALL CLEAR/],
  ["withdrawn", /^WITHDRAWN.*sent in error/s],
  ["expired", /^EXPIRED/],
])("an alert ended by %s says so and gives no instructions", (ending, opening) => {
  const text = textOf({ ending, endedAt: "2027-07-02T00:00:00Z" });
  expect(text).toMatch(opening);
  expect(text).not.toMatch(/Leave now|Pets/);
});

test("a restricted alert has no link", () => {
  expect(textOf({}, { audienceGroupIds: ["staff"] })).not.toContain("https:");
});
