import { button, checkScreen, enlargeText, expect, openApp, test, text } from "./support";

const ORDER = "Leave now by the south bridge. Check in at the arena. Bring medication and ID.";

async function openWithAdvisory(page, community) {
  const admin = await community.join({ role: "admin" });
  const nation = { name: "Sample Nation", timeZone: "America/Vancouver", phone: "250-555-0100" };
  await admin.put("/admin/community", nation);
  const send = (title, alert) =>
    admin.publish({
      title,
      category: "news",
      kind: "alert",
      body: "Pets are welcome at the arena.",
      alert,
    });
  await send("Boil water, lower village", {
    severity: "advisory",
    instructions: "Boil tap water.",
  });
  await openApp(page, community, { as: "guest" });
  await expect(button(page, "Advisory: Boil water, lower village")).toBeVisible();
  const update = ({ id }, changes) => admin.post(`/admin/posts/${id}/alert-updates`, changes);
  return { send, update };
}

test("an alert appears with no reload, is raised, and ends", async ({ page, community }) => {
  const { send, update } = await openWithAdvisory(page, community);
  const fire = await send("Evacuation alert: North Road", {
    severity: "warning",
    instructions: "Be ready to leave.",
    area: "North Road and the lake cabins",
  });
  await expect(button(page, /^Warning: Evacuation alert/)).toBeVisible();

  await update(fire, {
    title: "Evacuation order: North Road",
    text: "Buses leave the school every 20 minutes.",
    severity: "emergency",
    instructions: ORDER,
  });
  await expect(page.getByRole("dialog", { name: "Emergency alert" })).toContainText(ORDER);
  await checkScreen(page, "alert-takeover");
  await button(page, "See the full alert").click();
  await expect(text(page, /raised to Emergency/)).toBeVisible();

  await update(fire, { text: "You can go home.", allClear: true });
  await expect(text(page, "ALL CLEAR · ENDED")).toBeVisible();
  await expect(text(page, ORDER)).toHaveCount(0);
  await checkScreen(page, "alert-ended");
  await button(page, "Back").click();
  await expect(button(page, "All clear: Evacuation order: North Road")).toBeVisible();
});

test("at 200% text on a small screen, an alert's instructions can be reached", async ({
  page,
  community,
}) => {
  await enlargeText(page);
  const { send } = await openWithAdvisory(page, community);
  await send("Evacuation order: North Road", { severity: "emergency", instructions: ORDER });
  await expect(text(page, ORDER)).toBeInViewport();
  await checkScreen(page, "alert-takeover");
  await button(page, "I have read this").click();
  await button(page, /^Emergency: Evacuation order/).click();
  await expect(text(page, ORDER)).toBeInViewport();
  await button(page, "Call the band office").scrollIntoViewIfNeeded();
  await expect(button(page, "Call the band office")).toBeInViewport();
});
