import { findButton, goTo, openApp, press, screen, type, waitFor } from "../support/app";
import { officeWith } from "./office";

async function addQuestion(label, more) {
  await press("Add a question");
  await type("Question", label);
  await more?.();
  await press("Done");
  await findButton(`Edit ${label}`);
}

test("an administrator adds, edits, moves and removes questions, and must choose an audience", async () => {
  const { admin } = await officeWith();
  await openApp({ as: admin });
  await goTo("FormList");
  await press("New form");
  await type("Title", "Feast");
  await addQuestion("Spare");
  await addQuestion("Name");
  await addQuestion("Dish", async () => {
    await press("Choose one", "radio");
    await press("Done");
    await screen.findByText("Give at least one option.");
    await type("Options", "Salmon\n\n Bannock \n");
  });
  await press("Move up Dish");
  await press("Remove Spare");
  await press("Remove");
  await press("Edit Name");
  await type("Most characters", "1,000");
  await press("Required", "checkbox");
  await press("Done");
  await press("Save form");
  await screen.findByText("Choose who will see this.");
  await press("Anyone with an account", "radio");
  await press("Save form");

  await findButton(/^Feast, Open/);
  expect((await admin.get("/admin/forms")).items[0]).toMatchObject({
    audienceGroupIds: [],
    fields: [
      { label: "Dish", type: "choice", options: ["Salmon", "Bannock"] },
      { label: "Name", required: true, maxLength: 1000 },
    ],
  });
});

test("leaving the builder asks first, and closing a form keeps its questions", async () => {
  const { admin, id, onServer } = await officeWith();
  const { fields } = await onServer();
  await openApp({ as: admin });
  await goTo("FormBuilder", { id });
  await press("Open for answers", "checkbox");
  await press("Back");
  await screen.findByText("Leave without saving?");
  await press("Cancel");
  await press("Save form");
  await screen.findByText("Saved");
  expect(await onServer()).toMatchObject({ open: false, fields });
});

test("an administrator reads a submission and its history, and marks it reviewed", async () => {
  const { admin, member, path, onServer } = await officeWith();
  for (const name of ["First try", "Second try"]) {
    await member.post(`${path}/submit`, { answers: { name } });
  }
  await openApp({ as: admin });
  await goTo("FormList");
  await press(/^Jacket order, Open, 1 to review/);
  await press(/^Wren Sampleton, Resubmitted/);
  await screen.findByText("Second try");
  await press("Mark as reviewed");
  await waitFor(() => expect(screen.queryByText("Mark as reviewed")).not.toBeOnTheScreen());
  expect((await onServer()).submission.status).toBe("reviewed");
  await press(/^Version 1/);
  expect(await screen.findByText("First try")).toBeOnTheScreen();
});
