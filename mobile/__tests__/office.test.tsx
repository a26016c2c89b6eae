import {
  findButton,
  goTo,
  openApp,
  press,
  screen,
  sees,
  startStandIn,
  type,
  waitFor,
} from "./support/app";

async function openConsole(role = "admin") {
  const standIn = await startStandIn();
  await openApp({ as: await standIn.join({ role }) });
  await goTo("Console");
  return standIn;
}

test("a support agent's console has tickets alone", async () => {
  await openConsole("support");
  await sees("Tickets");
  for (const tile of ["Send an alert", "Posts", "People"])
    expect(screen.queryByText(tile)).not.toBeOnTheScreen();
});

test("an administrator is told that no mail is sent, and gives a role with its group", async () => {
  const standIn = await openConsole();
  const person = await standIn.join({ name: "Mélanie Sample" });
  await sees(/No e-mail is being sent/);
  await press("People");
  await type("Search by name or e-mail", "melanie");
  await press(/^Mélanie Sample, No group/);
  await press("Band Members", "checkbox");
  await press("Staff", "radio");
  expect(screen.getByRole("checkbox", { name: "Staff" })).toBeChecked();
  await press("Save");
  await findButton(/^Mélanie Sample, Band Members, Staff/);
  expect((await person.get("/me")).role).toBe("staff");
});

test("a group's name must be its own, and an unused group can be deleted", async () => {
  await openConsole();
  await press("Groups");
  await press("New group");
  await type("Group name", "staff");
  await press("Save");
  await sees("There is already a group with this name.");
  await type("Group name", "Elders");
  await press("Save");
  await press(/^Elders, 0 people/);
  await press("Delete group");
  await sees("Delete Elders?");
  await press("Delete group");
  await waitFor(() => expect(screen.queryByText(/Elders/)).not.toBeOnTheScreen());
});

test("the Nation's time zone is found by province", async () => {
  const standIn = await openConsole();
  await press("Settings");
  await press("Time zone: Vancouver");
  await type("Search by city or province", "sask");
  await press("Regina", "radio");
  await press("Save");
  await sees("Saved");
  expect(await standIn.guest.get("/community")).toMatchObject({
    name: "Sample Nation",
    timeZone: "America/Regina",
    phone: "250-555-0100",
  });
});
