import { act } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { TextField } from "../../src/components/TextField";
import { press, screen, setSignal, type, waitFor } from "../support/app";
import { NAME, officeWith } from "./office";

jest.mock("../../src/components/TextField", () => ({
  TextField: jest.fn(jest.requireActual("../../src/components/TextField").TextField),
}));

const draw = (...points) =>
  act(async () =>
    fireGestureHandler(
      getByGestureTestId("pen"),
      points.map(([x, y]) => ({ x, y })),
    ),
  );

test("acceptance check 7: the pad opens, and nothing is submitted until Accept", async () => {
  const { fill, onServer } = await officeWith({ requiresSignature: true });
  await fill();
  await type("Your name", "Wren");
  await press("Submit");
  await screen.findByLabelText("Signature pad");

  const signature = [
    [10, 10],
    [20, 20],
    [90, 60],
    [150, 20],
    [150, 20],
  ];
  await draw(...signature);
  await press("Clear");
  await draw([5, 5], [5, 5], [6, 6]);
  await press("Accept");
  expect(await screen.findByText(/Draw your signature first/)).toBeOnTheScreen();
  expect((await onServer()).submission).toBeNull();

  await draw(...signature);
  await press("Accept");
  await screen.findByText("The band office has your form");
  expect((await onServer()).submission.signatureKey).toEqual(expect.any(String));
});

test("someone who cannot draw types their name", async () => {
  const { fill, onServer } = await officeWith({ fields: [], requiresSignature: true });
  await fill();
  await press("Submit");
  await press("Type my name instead");
  await press("Accept");
  await screen.findByText("Enter a name.");
  await type("Your full name", "Wren Sampleton");
  await press("Accept");
  await screen.findByText("The band office has your form");
  expect((await onServer()).submission.signatureKey).toEqual(expect.any(String));
});

test("acceptance check 8: editing and resubmitting makes version 2", async () => {
  const { member, path, fill, onServer } = await officeWith();
  await member.post(`${path}/submit`, { answers: { name: "Wren", size: "M" } });
  await fill();
  await type("Your name", "Robin");
  await press("Resubmit");

  expect(await screen.findByText("Resubmitted")).toBeOnTheScreen();
  expect(screen.getByText(/^Version 2/)).toBeOnTheScreen();
  expect(await onServer()).toMatchObject({
    draft: null,
    submission: { status: "resubmitted", version: 2, answers: { name: "Robin", size: "M" } },
  });
  await press("Edit answers");
  await press(/^Version 1/);
  expect(await screen.findByText("Wren")).toBeOnTheScreen();
});

test("invalid answers get a message under each field, and nothing typed is lost", async () => {
  const { fill, onServer } = await officeWith({
    fields: [
      { key: "cost.total", label: "Cost", type: "number", required: true },
      { key: "constructor", label: "I agree", type: "checkbox", required: true },
      { key: "days", label: "Days", type: "multichoice", required: true, options: ["Mon", "Tue"] },
    ],
  });
  await fill();
  for (const text of ["1", "1,2345"]) {
    await type("Cost", text);
    await screen.findByText("Draft saved");
  }
  await press("Submit");
  for (const message of [/are unclear/, "Tick this box to go on.", "Choose at least one."]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
  expect(screen.getByDisplayValue("1,2345")).toBeOnTheScreen();

  await type("Cost", "$1,250.50");
  await press("I agree", "checkbox");
  await press("Tue", "checkbox");
  await press("Submit");
  await screen.findByText("Submitted");
  expect(Object.entries((await onServer()).submission.answers)).toEqual([
    ["cost.total", 1250.5],
    ["constructor", true],
    ["days", ["Tue"]],
  ]);
});

test("trying again after a lost reply makes no second version", async () => {
  const { standIn, path, fill, onServer } = await officeWith();
  await fill();
  await type("Your name", "Wren");
  await standIn.fail({ kind: "lostReply", method: "POST", path: `${path}/submit` });
  await press("Submit");
  await screen.findByText("You're offline");
  await setSignal(standIn, true);
  await press("Resubmit");
  await screen.findByText("The band office has your form");
  expect((await onServer()).submission.version).toBe(1);
});

test("typing in a form of 60 fields redraws that field alone", async () => {
  const fields = Array.from({ length: 60 }, (_, n) => ({ ...NAME, key: `k${n}`, label: `Q${n}` }));
  const { fill } = await officeWith({ fields });
  await fill();
  TextField.mockClear();
  for (const text of ["W", "Wr", "Wren"]) await type("Q1", text);
  await screen.findByText("Draft saved");
  await waitFor(() => expect(TextField).toHaveBeenCalled());
  expect([...new Set(TextField.mock.calls.map(([{ label }]) => label))]).toEqual(["Q1"]);
});
