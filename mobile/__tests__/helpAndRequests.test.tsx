import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { beginSession, signOut } from "../src/store/account";
import {
  findButton,
  goTo,
  openApp,
  pause,
  press,
  reopenApp,
  screen,
  sees,
  setSignal,
  startStandIn,
  type,
  waitFor,
} from "./support/app";
import { PDF, willPickFile } from "./support/files";

const allStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function office() {
  const standIn = await startStandIn();
  const admin = await standIn.join({ role: "admin", name: "Ash Exampleton" });
  const member = await standIn.join({ name: "Wren Sampleton" });
  return { standIn, admin, member };
}

async function pendingRequest() {
  const { admin, member } = await office();
  const { id } = await admin.post("/admin/requests", {
    title: "Housing agreement",
    documentKey: (await admin.upload(PDF, "Lease.pdf")).key,
    recipientUserId: member.user.id,
  });
  return { admin, member, id, onServer: () => member.get(`/requests/${id}`) };
}

async function openTicket(reader = "member") {
  const people = await office();
  const { id } = await people.member.post("/tickets", {
    subject: "No sound",
    text: "Since Monday",
  });
  await openApp({ as: people[reader] });
  await goTo("Ticket", { id });
  await sees("Since Monday");
  const texts = async () =>
    (await people.member.get(`/tickets/${id}`)).messages.map(({ text }) => text);
  return { ...people, id, texts };
}

async function send(text) {
  await type("Message", text);
  await press("Send");
}

test("acceptance check 9: rejecting a document needs a reason", async () => {
  const { member, onServer } = await pendingRequest();
  await openApp({ as: member });
  await goTo("Authorizations");
  await press(/^Housing agreement, Pending/);
  await sees("Lease.pdf");
  await press("Reject");
  await press("Send rejection");
  await sees("Give a reason of at least 5 characters.");
  expect((await onServer()).status).toBe("pending");
  await type("Reason", "Wrong lot number");
  await press("Send rejection");
  await sees(/An answer is final/);
  await sees("Rejected");
  expect(await onServer()).toMatchObject({ status: "rejected", reason: "Wrong lot number" });
  expect(screen.queryByRole("button", { name: "Authorize" })).not.toBeOnTheScreen();
});

test("authorizing asks first", async () => {
  const { member, id, onServer } = await pendingRequest();
  await openApp({ as: member });
  await goTo("Authorization", { id });
  await press("Authorize");
  expect((await onServer()).status).toBe("pending");
  await press("Yes, authorize");
  await sees("Authorized");
  expect((await onServer()).status).toBe("authorized");
});

test("a correction is kept while its sheet is closed", async () => {
  const { member, id, onServer } = await pendingRequest();
  await openApp({ as: member });
  await goTo("Authorization", { id });
  await press("Correct");
  await type("What should be corrected", "Lot 12");
  await press("Cancel");
  await press("Correct");
  await press("Send correction");
  await sees("Corrected");
  expect(await onServer()).toMatchObject({ status: "corrected", correctionText: "Lot 12" });
});

test("an internal request goes to an administrator, and its sender cannot answer it", async () => {
  const { standIn, admin } = await office();
  const colleague = await standIn.join({ role: "admin", name: "Kit Placeholder" });
  await openApp({ as: admin });
  await goTo("RequestSender");
  await press("Send request");
  await sees("Attach the document.");
  await sees("Choose who should answer.");
  await type("Title", "Travel claim");
  willPickFile();
  await press("Choose a file: Document");
  await sees("Notice.pdf");
  await press(/^Internal/, "checkbox");
  await press(/^Choose a person/);
  await sees("Kit Placeholder");
  expect(screen.queryByText("Wren Sampleton")).not.toBeOnTheScreen();
  await press(/^Kit Placeholder/);
  await press("Send request");
  await press(/^Travel claim, Pending, Internal/);
  await sees("Waiting for Kit Placeholder to answer.");
  expect(screen.queryByRole("button", { name: "Authorize" })).not.toBeOnTheScreen();
  expect((await colleague.get("/requests")).items).toMatchObject([{ internal: true }]);
});

test("acceptance check 12: a new ticket is open, and answered after the agent's reply", async () => {
  const { standIn, member } = await office();
  const agent = await standIn.join({ role: "support" });
  await openApp({ as: member });
  await goTo("Support");
  await sees("No tickets yet");
  await press("New ticket");
  await type("Subject", "No sound");
  await type("Message", "Since Monday");
  await press("Send ticket");
  await findButton(/^No sound, Open/);

  const [{ id }] = (await agent.get("/admin/tickets")).items;
  await agent.post(`/tickets/${id}/messages`, { text: "Check the volume" });
  await press(/^No sound/);
  await sees("Check the volume");
  await sees("Answered");
});

test("staff reply and close, and the ticket is not kept on their phone", async () => {
  const { member, id } = await openTicket("admin");
  await send("Check the volume");
  await sees("Answered");
  await press("Close ticket");
  await sees(/This ticket is closed/);
  expect((await member.get(`/tickets/${id}`)).status).toBe("closed");
  expect(await allStored()).not.toContain("Since Monday");
});

test("a message whose reply is lost waits through a restart and is stored once", async () => {
  const { standIn, id, texts } = await openTicket();
  await standIn.fail({ kind: "lostReply", method: "POST", path: "/tickets" });
  await send("Still silent");
  await sees("Waiting to send");
  await waitFor(async () => expect(await texts()).toHaveLength(2));
  await setSignal(standIn, false);
  await reopenApp();
  await goTo("Ticket", { id });
  await sees("Waiting to send");
  await setSignal(standIn, true);
  await waitFor(() => expect(screen.queryByText("Waiting to send")).not.toBeOnTheScreen());
  expect(screen.getAllByText("Still silent")).toHaveLength(1);
  expect(await texts()).toEqual(["Since Monday", "Still silent"]);
});

test("a refused message stays, with the reason, until it is discarded", async () => {
  const { standIn } = await openTicket();
  await standIn.fail({ kind: 422, method: "POST", path: "/tickets" });
  await send("Still silent");
  await sees("Not sent");
  await sees("Still silent");
  await press("Discard message");
  await waitFor(() => expect(screen.queryByText("Still silent")).not.toBeOnTheScreen());
});

test("the next account gets no Staff post, draft or queued message of the last", async () => {
  const { standIn, admin, member } = await office();
  const staff = await standIn.join({ role: "staff" });
  await admin.publish({ title: "Payroll dates", audienceGroupIds: staff.user.groupIds });
  const form = await admin.addForm();
  const { id } = await staff.post("/tickets", { subject: "No sound", text: "Since Monday" });
  await openApp({ as: staff });
  await sees("Payroll dates");
  await goTo("FormFill", { id: form.id });
  await standIn.fail({ kind: "cut", method: "PUT" }, { kind: "cut", method: "POST" });
  await type("Your name", "Half-written");
  await goTo("Ticket", { id });
  await send("Never sent");
  const secrets = ["Payroll dates", "Half-written", "Never sent"];
  await waitFor(async () => {
    const stored = await allStored();
    expect(secrets.filter((secret) => stored.includes(secret))).toEqual(secrets);
  });

  await act(signOut);
  await setSignal(standIn, true);
  const callsBefore = (await standIn.calls()).length;
  await act(() => beginSession(member.session, true));
  // Longer than a draft waits before it is sent.
  await pause(2500);
  await reopenApp();
  await sees("No posts yet");
  expect(await allStored()).not.toMatch(new RegExp(secrets.join("|")));
  const calls = (await standIn.calls()).slice(callsBefore);
  expect(calls.filter((call) => /^(PUT \/forms|POST \/tickets)/.test(call))).toEqual([]);
});
