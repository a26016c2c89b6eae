import AsyncStorage from "@react-native-async-storage/async-storage";
import { countUnsentWork } from "../../src/store/unsentWork";
import { goTo, openApp, press, screen, setSignal, waitFor } from "../support/app";
import { officeWith, onPhone } from "./office";

const KEY = "3f0c1c52-7d0e-4c59-9a55-0c4f6d1b7a0";

/** Rows as version 0.1.0 wrote them, but for the ids, which the server makes. Never update these. */
const releasedRows = ({ owner, post, form, ticket }) => ({
  [`work:${owner}:outbox:${KEY}1`]: `{"kind":"ticketMessage","ticketId":"${ticket}","text":"Still silent","id":"${KEY}1","queuedAt":1799200000002}`,
  [`work:${owner}:outbox:${KEY}2`]: `{"kind":"like","postId":"${post}","liked":false,"id":"${KEY}2","queuedAt":1799200000000}`,
  [`work:${owner}:outbox:${KEY}3`]: `{"kind":"like","postId":"${post}","liked":true,"id":"${KEY}3","queuedAt":1799200000001}`,
  [`work:${owner}:drafts:${form}`]: `{"form":{"id":"${form}","title":"Jacket order","fields":[{"key":"name","label":"Your name","type":"text","required":true}],"requiresSignature":false,"audienceGroupIds":[],"open":true},"answers":{"name":"Wren Tłı̨chǫ"},"baseRevision":0,"updatedAt":1799200000000,"unconfirmed":{"name":"Wren"}}`,
  [`work:${owner}:editor:post:new`]: `{"category":"event","title":"Fish camp","body":"Bring a knife.","eventStart":{"day":"2031-07-01","time":"09:00"},"audienceGroupIds":[]}`,
  [`work:${owner}:editor:post:${post}`]: `{"body":"Bring a dish and a chair."}`,
  [`cache:1:${owner}:["feed",{}]`]: `{"queryKey":["feed",{}],"updatedAt":1799200000000,"data":{"pages":[{"items":[{"id":"${post}","category":"news","kind":"standard","title":"Feast, as it was","body":"Bring a dish.","imageKeys":[],"images":[],"audienceGroupIds":[],"audienceNames":[],"featured":false,"pinned":false,"publishAt":"2027-01-05T18:00:00.000Z","editedAt":null,"authorId":null,"status":"published","topic":"general","notify":false,"eventStart":null,"eventEnd":null,"previousEventStart":null,"allDay":false,"cancelled":false,"location":null,"jobClosesAt":null,"documentKey":null,"documentMime":null,"document":null,"formId":null,"alert":null}],"nextCursor":null,"alerts":[],"pinned":null,"featured":[]}],"pageParams":[null]}}`,
});

test("the cache, drafts and outbox that 0.1.0 left on a phone open whole, and are sent", async () => {
  const { standIn, admin, published } = await officeWith({ title: "Feast" });
  const post = published[0].id;
  const { id: form } = await admin.addForm();
  const { id: ticket } = await admin.post("/tickets", { subject: "No sound", text: "Since May" });
  await AsyncStorage.multiSet(
    Object.entries(releasedRows({ owner: admin.user.id, post, form, ticket })),
  );

  await setSignal(standIn, false);
  await openApp({ as: admin });
  await screen.findByText("Feast, as it was");
  await screen.findByText("Waiting to send");
  expect(await countUnsentWork()).toBe(6);
  await goTo("FormFill", { id: form });
  await screen.findByDisplayValue("Wren Tłı̨chǫ");

  await setSignal(standIn, true);
  await waitFor(async () => expect(await countUnsentWork()).toBe(2));
  expect((await admin.get("/likes/ids")).ids).toEqual([post]);
  expect((await admin.get(`/tickets/${ticket}`)).messages[1].text).toBe("Still silent");
  expect((await admin.get(`/forms/${form}`)).draft.answers).toEqual({ name: "Wren Tłı̨chǫ" });
  expect(onPhone()).not.toContain("cache:1:");

  await goTo("PostEditor", { id: post });
  await screen.findByDisplayValue("Bring a dish and a chair.");
  await press("Save changes");
  await press("Publish changes");
  await press(/^Fish camp, Not sent yet/);
  await screen.findByDisplayValue("Bring a knife.");
  await press("Publish");
  await press("Publish now");
  await waitFor(async () => expect(await countUnsentWork()).toBe(0));
  expect((await admin.get("/feed")).items).toMatchObject([
    { title: "Fish camp", body: "Bring a knife.", eventStart: "2031-07-01T16:00:00.000Z" },
    { title: "Feast", body: "Bring a dish and a chair." },
  ]);
});
