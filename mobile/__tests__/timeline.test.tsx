import { goTo, openApp, press, screen, startOffice } from "./support/app";

test("a long-running advisory shows its latest updates first, and the earlier ones on request", async () => {
  const { admin } = await startOffice();
  const alert = { severity: "advisory", instructions: "Boil tap water." };
  const { id } = await admin.publish({ kind: "alert", alert });
  for (let week = 1; week <= 9; week++)
    await admin.post(`/admin/posts/${id}/alert-updates`, { text: `Test of week ${week}.` });
  await openApp({ as: "guest" });
  await goTo("PostDetail", { id });
  await screen.findByText("Test of week 8.");
  expect(screen.queryByText("Test of week 1.")).not.toBeOnTheScreen();
  await press("Show earlier updates");
  expect(await screen.findByText("Test of week 1.")).toBeOnTheScreen();
});
