import { countUnsentWork } from "../../src/store/unsentWork";
import { signOut } from "../../src/store/account";
import {
  goTo,
  openApp,
  openTab,
  pause,
  press,
  reopenApp,
  screen,
  setSignal,
  type,
  waitFor,
} from "../support/app";
import { NAME, officeWith, SIZE } from "./office";

const draftHas = (onServer, answers) =>
  waitFor(async () => expect((await onServer()).draft?.answers).toMatchObject(answers), {
    interval: 300,
  });

test("acceptance check 6: a half-filled form is under Drafts after the app is killed", async () => {
  const { standIn, fill, onServer } = await officeWith();
  await fill();
  await setSignal(standIn, false);
  await type("Your name", "Wren");
  await reopenApp();

  await openTab("Forms");
  await press("Drafts", "tab");
  await press(/^Jacket order, Draft, On this device only/);
  expect(await screen.findByDisplayValue("Wren")).toBeOnTheScreen();
  await press("Submit");
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(await countUnsentWork()).toBe(1);

  await setSignal(standIn, true);
  await draftHas(onServer, { name: "Wren" });
  await screen.findByText("Draft saved");
  expect(await countUnsentWork()).toBe(0);
});

test("a run of typing is sent once, after the pause", async () => {
  const { standIn, path, fill } = await officeWith();
  await fill();
  for (const text of ["W", "Wr", "Wren"]) await type("Your name", text);
  await screen.findByText("Draft saved");
  expect((await standIn.calls()).filter((call) => call === `PUT ${path}/draft`)).toHaveLength(1);
  expect(screen.getByDisplayValue("Wren")).toBeOnTheScreen();
});

test.each([
  ["Keep this device's answers", "From the phone"],
  ["Use the other device's answers", "From the tablet"],
])("when phone and tablet disagree, both are shown: %s", async (choice, kept) => {
  const { standIn, member, path, fill, onServer } = await officeWith();
  await member.put(`${path}/draft`, { answers: { name: "First" }, baseRevision: 0 });
  await fill();
  await member.put(`${path}/draft`, { answers: { name: "From the tablet" }, baseRevision: 1 });
  await setSignal(standIn, false);
  await type("Your name", "From the phone");
  await setSignal(standIn, true);

  expect(await screen.findByText("From the tablet")).toBeOnTheScreen();
  expect(screen.getByText("From the phone")).toBeOnTheScreen();
  await press(choice);
  expect(await screen.findByDisplayValue(kept)).toBeOnTheScreen();
  await draftHas(onServer, { name: kept });
});

test("submitting does not clear a newer draft from another device unasked", async () => {
  const { member, path, fill, onServer } = await officeWith();
  await member.put(`${path}/draft`, { answers: { name: "First" }, baseRevision: 0 });
  await fill();
  await member.put(`${path}/draft`, { answers: { name: "From the tablet" }, baseRevision: 1 });
  await press("Submit");
  expect(await screen.findByText("From the tablet")).toBeOnTheScreen();
  expect((await onServer()).submission).toBeNull();
});

test("a save whose reply was lost, then more typing, is no conflict", async () => {
  const { standIn, path, fill, onServer } = await officeWith();
  await fill();
  await standIn.fail({ kind: "lostReply", method: "PUT", path: `${path}/draft` });
  await type("Your name", "Wr");
  await draftHas(onServer, { name: "Wr" });
  await type("Your name", "Wren");
  await setSignal(standIn, true);
  await draftHas(onServer, { name: "Wren" });
});

test("after a form drops XL and gains a field, the rest stays and both are flagged", async () => {
  const { admin, member, path, fill } = await officeWith();
  await member.put(`${path}/draft`, { answers: { name: "Wren", size: "XL" }, baseRevision: 0 });
  await admin.patch(`/admin${path}`, {
    fields: [{ ...NAME, key: "town", label: "Town" }, NAME, { ...SIZE, options: ["M"] }],
  });
  await fill();

  expect(await screen.findByText(/not one of the options now/)).toBeOnTheScreen();
  expect(screen.getByText("This is required.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Wren");
  await press("M", "radio");
  await waitFor(() =>
    expect(screen.queryByText(/not one of the options now/)).not.toBeOnTheScreen(),
  );
});

test("a closed form's draft is read-only, with a notice, and can be discarded", async () => {
  const { admin, member, path, fill, onServer } = await officeWith();
  await member.put(`${path}/draft`, { answers: { name: "Wren" }, baseRevision: 0 });
  await admin.patch(`/admin${path}`, { open: false });
  await fill();

  expect(screen.getByText(/This form is closed/)).toBeOnTheScreen();
  expect(screen.getByText("Your draft, which was not submitted")).toBeOnTheScreen();
  expect(screen.getByText("Wren")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Submit" })).not.toBeOnTheScreen();
  await press("Discard draft");
  await press("Discard");
  await waitFor(() => expect(screen.queryByText("Wren")).not.toBeOnTheScreen());
  expect((await onServer()).draft).toBeNull();
});

test("the next account on the phone neither sees nor sends the last one's draft", async () => {
  const { standIn, id, path, fill } = await officeWith();
  const next = await standIn.join();
  await fill();
  await setSignal(standIn, false);
  await type("Your name", "Private");
  screen.unmount();
  await signOut();
  await standIn.recover();

  await openApp({ as: next });
  await goTo("FormFill", { id });
  expect(await screen.findByLabelText("Your name")).toHaveDisplayValue("");
  await pause(2500);
  expect((await next.get(path)).draft).toBeNull();
});
