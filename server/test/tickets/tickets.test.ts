import { expect, test } from "vitest";
import { MAX_TICKET_MESSAGES } from "@tribal-news/contract";
import { statusesFor, testOffice, uploadPng } from "../forms/office";
import { readAll, setClock } from "../support";

const QUESTION = { subject: "Cannot print", text: "Nothing happens." };

async function helpDesk() {
  const office = await testOffice();
  const agent = await office.join({ role: "support" });
  const ticket = await office.member.post("/tickets", QUESTION);
  return { ...office, agent, ticket, path: `/tickets/${ticket.id}` };
}

test("acceptance check 12: a new ticket is open, and answered once the agent replies", async () => {
  const { member, agent, ticket, path } = await helpDesk();
  expect((await member.get("/tickets")).items).toMatchObject([{ status: "open" }]);
  expect((await agent.get("/admin/tickets?status=open")).items).toMatchObject([{ id: ticket.id }]);
  await agent.post(`${path}/messages`, { text: "Try now." });

  expect((await member.get("/tickets")).items).toMatchObject([{ status: "answered" }]);
  expect((await agent.get("/admin/tickets?status=open")).items).toEqual([]);
  expect((await member.get("/notifications")).items).toMatchObject([
    { topic: "general", targetType: "ticket", targetId: ticket.id },
  ]);
});

test("either side closes a ticket, and the user's message reopens it", async () => {
  setClock("2027-03-01T12:00:00Z");
  const { member, agent, path } = await helpDesk();
  for (const [n, closer] of [member, agent].entries()) {
    expect((await closer.post(`${path}/close`)).status).toBe("closed");
    expect((await member.post(`${path}/messages`, { text: `Still ${n}` })).status).toBe("open");
  }
  const { messages } = await member.get(path);
  expect(messages.map(({ text }) => text)).toEqual([QUESTION.text, "Still 0", "Still 1"]);
});

test("a message whose reply was lost is stored once when the queue sends it again", async () => {
  const { member, agent, path } = await helpDesk();
  const send = (text) =>
    member.send("POST", `${path}/messages`, { text }, { "idempotency-key": "k" });
  await send("Any news?");
  await agent.post(`${path}/messages`, { text: "Fixed." });

  const again = await send("Any news?");
  expect([again.status, again.body.status, again.body.messages.length]).toEqual([
    200,
    "answered",
    3,
  ]);
  expect((await send("Something else")).status).toBe(409);
});

test("an agent's own ticket is not answered by their own message", async () => {
  const { agent } = await helpDesk();
  const { id } = await agent.post("/tickets", QUESTION);
  expect((await agent.post(`/tickets/${id}/messages`, { text: "Also" })).status).toBe("open");
});

test("only its owner, agents and administrators reach a ticket and its screenshots", async () => {
  const { admin, member, agent, join, path } = await helpDesk();
  const staff = await join({ role: "staff" });
  const paths = [path];
  for (const author of [member, agent]) {
    const attachmentKey = await uploadPng(author);
    await author.post(`${path}/messages`, { text: "See this", attachmentKey });
    paths.push(`/media/${attachmentKey}`);
  }
  for (const each of paths) {
    expect(await statusesFor(each, [member, agent, admin, staff])).toEqual([200, 200, 200, 404]);
  }
  expect((await staff.send("POST", `${path}/messages`, { text: "Hello" })).status).toBe(404);
  expect((await staff.send("POST", `${path}/close`)).status).toBe(404);
  expect(await statusesFor("/admin/tickets", [staff, member])).toEqual([403, 403]);
  expect(await statusesFor("/admin/forms", [agent])).toEqual([403]);
});

test("a refused ticket leaves nothing behind", async () => {
  const { admin, member } = await testOffice();
  for (const change of [
    { subject: "q̓".repeat(101) },
    { text: "x".repeat(2001) },
    { text: "  " },
    { attachmentKey: await uploadPng(admin) },
  ]) {
    const { status, body } = await member.send("POST", "/tickets", { ...QUESTION, ...change });
    expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(change)]);
  }
  expect((await member.get("/tickets")).items).toEqual([]);
});

test("a full ticket asks for a new one", async () => {
  const { member, store, ticket, path } = await helpDesk();
  const filler = Array.from({ length: MAX_TICKET_MESSAGES - 1 }, (_, n) => ({
    id: crypto.randomUUID(),
    ticketId: ticket.id,
    position: n + 1,
    fromStaff: 0,
    text: "Again",
    createdAt: 0,
  }));
  await store.db.insertInto("ticketMessages").values(filler).execute();
  const { status, body } = await member.send("POST", `${path}/messages`, { text: "More" });
  expect([status, body.code]).toEqual([409, "ticket_full"]);
});

test("tickets of one instant each come once, page by page", async () => {
  setClock("2027-03-01T12:00:00Z");
  const { member, agent, ticket } = await helpDesk();
  const ids = [ticket.id];
  for (let n = 0; n < 22; n++) ids.push((await member.post("/tickets", QUESTION)).id);
  ids.sort().reverse();
  expect((await readAll(member, "/tickets")).map(({ id }) => id)).toEqual(ids);
  expect((await readAll(agent, "/admin/tickets")).map(({ id }) => id)).toEqual(ids);
});
