import { act } from "@testing-library/react-native";
import fc from "fast-check";
import { beginSession, expireSession } from "../../src/store/account";
import { setOffline } from "../../src/store/connection";
import { queueErrand, useOutbox } from "../../src/store/outbox";
import {
  findButton,
  goTo,
  press,
  reopenApp,
  screen,
  setSignal,
  type,
  waitFor,
} from "../support/app";
import { readerOf } from "./office";

const errands = () => useOutbox.getState().errands;
const likesOf = async (account) => (await account.get("/likes/ids")).ids;
const emptied = () => waitFor(() => expect(errands()).toEqual([]));
const reconnect = () => act(async () => [true, false].forEach(setOffline));

async function withTicket() {
  const office = await readerOf({ title: "One" }, { title: "Two" });
  const { id } = await office.reader.post("/tickets", { subject: "No sound", text: "Since May" });
  await goTo("Ticket", { id });
  async function send(text) {
    await type("Message", text);
    await press("Send");
  }
  const texts = async () =>
    (await office.reader.get(`/tickets/${id}`)).messages.map(({ text }) => text);
  return { ...office, id, send, texts };
}

test("what waited goes out in the order that it was done", async () => {
  const { standIn, id, published, send } = await withTicket();
  const [one, two] = published.map((post) => post.id);
  await screen.findByText("Since May");
  await setSignal(standIn, false);
  await queueErrand({ kind: "like", postId: two, liked: true });
  await send("Still silent");
  await queueErrand({ kind: "like", postId: one, liked: true });
  await queueErrand({ kind: "like", postId: two, liked: false });
  await reopenApp();
  await setSignal(standIn, true);
  await emptied();
  expect((await standIn.calls()).filter((call) => /\/(like|messages)$/.test(call))).toEqual([
    `PUT /posts/${two}/like`,
    `POST /tickets/${id}/messages`,
    `PUT /posts/${one}/like`,
    `DELETE /posts/${two}/like`,
  ]);
});

test("a message that keeps breaking the server lets the rest by, is given up on, and can be sent again", async () => {
  const { standIn, reader, published, send, texts } = await withTicket();
  await standIn.fail({ kind: 500, method: "POST", path: "/tickets" });
  await send("First");
  await send("Second");
  await queueErrand({ kind: "like", postId: published[0].id, liked: true });
  await waitFor(async () => expect(await likesOf(reader)).toEqual([published[0].id]));
  // The second must not overtake the first.
  expect(errands()[1]).toEqual(expect.not.objectContaining({ failures: expect.anything() }));

  // A reconnection cuts each wait short.
  while (errands()[0].failures < 9) {
    const { failures } = errands()[0];
    await waitFor(
      async () => (await reconnect(), expect(errands()[0].failures).toBeGreaterThan(failures)),
    );
  }
  await standIn.fail({
    kind: 500,
    method: "POST",
    path: "/tickets",
    times: errands()[0].refusal ? 0 : 1,
  });
  await reconnect();
  await screen.findByText("Not sent");
  await waitFor(async () => expect(await texts()).toEqual(["Since May", "Second"]));
  await press("Try again");
  await emptied();
  expect(await texts()).toEqual(["Since May", "Second", "First"]);
});

test("a like outlasts a passing server fault, and is marked meanwhile", async () => {
  const { standIn, reader, published } = await readerOf({ title: "One" });
  await standIn.fail({ kind: 500, method: "PUT" });
  await press("Like: One");
  await screen.findByText("Waiting to send");
  await standIn.recover();
  await emptied();
  expect(await likesOf(reader)).toEqual([published[0].id]);
});

test.each([403, 422])(
  "a like refused with %s is undone, explained, and blocks nothing",
  async (kind) => {
    const { standIn, reader, published } = await readerOf({ title: "One" }, { title: "Two" });
    await setSignal(standIn, false);
    await press("Like: One");
    await press("Like: Two");
    await standIn.fail({ kind, path: `/posts/${published[0].id}/like` });
    await reconnect();
    await screen.findByText(
      /^A change to your Favourites was not saved\. (Your account|The server)/,
    );
    await emptied();
    await findButton("Like: One");
    expect(await likesOf(reader)).toEqual([published[1].id]);
  },
);

test("through kills, lost replies and changes of account, the server ends with what each last meant", async () => {
  const { standIn, reader, published } = await readerOf({ title: "One" }, { title: "Two" });
  const accounts = [reader, await standIn.join()];
  const meant = [new Set(), new Set()];
  let present = 0;
  async function change() {
    await expireSession();
    present = 1 - present;
    await beginSession(accounts[present].session, true);
  }
  const failWrites = (kind) => () =>
    standIn.fail({ kind, method: "PUT" }, { kind, method: "DELETE" });
  const steps = {
    kill: reopenApp,
    change,
    loseReplies: failWrites("lostReply"),
    loseSignal: () => setSignal(standIn, false),
    recover: () => setSignal(standIn, true),
  };
  const like = fc.record({
    postId: fc.constantFrom(...published.map(({ id }) => id)),
    liked: fc.boolean(),
  });
  const anyStep = fc.oneof(like, fc.constantFrom(...Object.keys(steps)));
  for (const seed of [7, 8]) {
    for (const step of fc.sample(anyStep, { seed, numRuns: 25 })) {
      if (typeof step === "string") await steps[step]();
      else {
        meant[present][step.liked ? "add" : "delete"](step.postId);
        await queueErrand({ kind: "like", ...step });
      }
    }
    await steps.recover();
    for (let turn = 0; turn < accounts.length; turn++) {
      await emptied();
      expect(new Set(await likesOf(accounts[present]))).toEqual(meant[present]);
      await change();
    }
  }
});
