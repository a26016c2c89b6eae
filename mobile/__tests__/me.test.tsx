import { act } from "@testing-library/react-native";
import { queueErrand, useOutbox } from "../src/store/outbox";
import {
  openApp,
  openTab,
  PASSWORD,
  press,
  screen,
  sees,
  setSignal,
  startStandIn,
  type,
  waitFor,
} from "./support/app";

const topic = (name) => screen.getByRole("switch", { name });

async function openMe() {
  const standIn = await startStandIn();
  const member = await standIn.join({ name: "Ada Sample" });
  await openApp({ as: member });
  await openTab("Me");
  await sees("Ada Sample");
  return { standIn, member };
}

test("Me saves a new name and topics, keeps Emergency on, and undoes a switch that failed", async () => {
  const { standIn, member } = await openMe();
  await sees(/The band office adds people to groups/);
  expect(screen.queryByText("Admin console")).not.toBeOnTheScreen();
  expect(topic("Emergency")).toBeDisabled();
  await press("Edit name");
  await type("Name", "Ada Q̓ Sample");
  await press("Save");
  await sees("Ada Q̓ Sample");

  await press("Jobs", "switch");
  await waitFor(async () => expect((await member.get("/me")).topicPrefs.jobs).toBe(false));
  await standIn.fail({ kind: 403, path: "/me", method: "PATCH" });
  await press("Events", "switch");
  await sees("Your account is not allowed to do this.");
  await waitFor(() => expect(topic("Events")).toBeChecked());
  expect(topic("Jobs")).not.toBeChecked();
});

test("signing out warns of what is unsent, and works with no signal", async () => {
  const { standIn } = await openMe();
  const post = await (await standIn.join({ role: "admin" })).publish();
  await setSignal(standIn, false);
  await act(() => queueErrand({ kind: "like", postId: post.id, liked: true }));
  await press("Sign out");
  await sees(/1 thing has not been sent yet/);
  await press("Sign out anyway");
  await sees("Continue as guest");
  expect(useOutbox.getState().errands).toEqual([]);
});

test("deleting an account says what stays and needs the password", async () => {
  const { member } = await openMe();
  await press("Delete account");
  await sees(/The band office keeps the forms you submitted/);
  await type("Password", "not the one");
  await press("Delete for good");
  await sees("This is not your password.");
  await type("Password", PASSWORD);
  await press("Delete for good");
  await sees("Continue as guest");
  expect((await member.send("GET", "/me")).status).toBe(401);
});
