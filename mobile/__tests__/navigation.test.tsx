import { goTo, openApp, openTab, screen, startStandIn } from "./support/app";

test("a guest is asked to sign in for a tab that needs an account", async () => {
  await startStandIn();
  await openApp({ as: "guest" });
  await openTab("Favourites");
  expect(await screen.findByText("Sign in to see this")).toBeOnTheScreen();
});

test("a member who follows a link into the console is told whose it is", async () => {
  const standIn = await startStandIn();
  await openApp({ as: await standIn.join() });
  await goTo("People");
  expect(await screen.findByText("This is for the band office")).toBeOnTheScreen();
});

test("a ticket that is gone says so, and offers no retry", async () => {
  const standIn = await startStandIn();
  await openApp({ as: await standIn.join() });
  await goTo("Ticket", { id: "00000000-0000-4000-8000-000000000000" });
  await screen.findByText("This is not available. It may have been removed.");
  expect(screen.queryByRole("button", { name: "Try again" })).not.toBeOnTheScreen();
});
