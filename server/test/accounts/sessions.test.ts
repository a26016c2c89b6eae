import { DAY, MINUTE } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { PASSWORD, setClock, testCommunity } from "../support";
import { clientFor } from "../support/client";
import { codeFrom, otherThan } from "./letters";

async function start() {
  const community = await testCommunity();
  const member = await community.join();
  const { email } = member.user;
  const send = (path, body) => community.guest.send("POST", `/auth/${path}`, body);
  return {
    community,
    member,
    email,
    send,
    login: (password = PASSWORD, address = email) => send("login", { email: address, password }),
    refresh: ({ refreshToken }) => send("refresh", { refreshToken }),
    meStatus: async (session) =>
      (await clientFor(community.url, session).send("GET", "/me")).status,
  };
}

test("an access token lasts 15 minutes, and a sign-in 90 days from its last use", async () => {
  const { member, refresh, meStatus, community } = await start();
  setClock(Date.now() + 16 * MINUTE);
  expect(await meStatus(member.session)).toBe(401);

  let { session } = member;
  for (let turn = 0; turn < 2; turn++) {
    setClock(Date.now() + 89 * DAY);
    session = (await refresh(session)).body;
    expect(await meStatus(session)).toBe(200);
  }
  setClock(Date.now() + 90 * DAY);
  expect((await refresh(session)).status).toBe(401);
  await community.app.jobs.runAll();
  expect(await community.store.db.selectFrom("sessions").selectAll().execute()).toEqual([]);
});

test("a refresh whose reply was lost can be repeated, until the new token is used", async () => {
  const { member, refresh } = await start();
  const { body: lost } = await refresh(member.session);
  expect(lost.refreshToken).not.toBe(member.session.refreshToken);
  setClock(Date.now() + 30 * DAY);
  const { body: repeated } = await refresh(member.session);
  expect(repeated.refreshToken).toBe(lost.refreshToken);

  const { body: next } = await refresh(repeated);
  expect((await refresh(member.session)).status).toBe(401);
  expect((await refresh(next)).status).toBe(200);
  expect((await refresh({ refreshToken: "\0made up" })).status).toBe(401);
});

test("the database holds no token, code or password", async () => {
  const { community, member, refresh, send, email } = await start();
  const { body } = await refresh(member.session);
  const code = await codeFrom(community, () => send("forgot", { email }));
  const rows = [];
  for (const table of ["users", "sessions", "codes"])
    rows.push(await community.store.db.selectFrom(table).selectAll().execute());
  for (const secret of [PASSWORD, member.session.refreshToken, body.refreshToken, `"${code}"`]) {
    expect(JSON.stringify(rows)).not.toContain(secret);
  }
});

test("signing out holds from the next request, on that phone alone", async () => {
  const { member, login, send, refresh, meStatus } = await start();
  const { body: tablet } = await login();
  await refresh(member.session);
  for (let turn = 0; turn < 2; turn++)
    expect((await send("logout", member.session)).status).toBe(200);
  expect(await meStatus(member.session)).toBe(401);
  expect((await refresh(member.session)).status).toBe(401);
  expect(await meStatus(tablet)).toBe(200);
});

test("wrong passwords are limited alike with and without an account, and end no sign-in", async () => {
  const { member, login, refresh } = await start();
  const statuses = [];
  for (let turn = 0; turn < 11; turn++) {
    const [known, unknown] = await Promise.all([
      login("wrong"),
      login("wrong", "nobody@example.org"),
    ]);
    expect(unknown.body).toEqual(known.body);
    statuses.push(known.status);
  }
  expect(statuses).toEqual([...Array(10).fill(401), 429]);
  expect((await login()).status).toBe(429);
  expect((await refresh(member.session)).status).toBe(200);
  setClock(Date.now() + 15 * MINUTE);
  expect((await login()).status).toBe(200);
});

test("a reset sets the password, ends every sign-in and lifts the wait on passwords", async () => {
  const { community, member, email, send, login, refresh, meStatus } = await start();
  await Promise.all(Array.from({ length: 10 }, () => login("wrong")));
  await codeFrom(community, () => send("forgot", { email }));
  const code = await codeFrom(community, () => send("resend", { email }));
  const password = "a new passphrasé";
  expect(
    (await send("reset", { email, code: otherThan(code), password })).body.fields,
  ).toHaveProperty("code");
  expect((await send("reset", { email, code, password: "short" })).body.fields).toHaveProperty(
    "password",
  );
  expect(await meStatus(member.session)).toBe(200);

  const { body } = await send("reset", { email, code, password });
  expect(await meStatus(body)).toBe(200);
  expect(await meStatus(member.session)).toBe(401);
  expect((await refresh(member.session)).status).toBe(401);
  expect((await login()).status).toBe(401);
  expect((await login(password.normalize("NFD"))).status).toBe(200);
  expect((await send("reset", { email, code, password: "another one" })).status).toBe(422);
});

test("forgot, resend, verify and reset answer alike for an address with no account", async () => {
  const { community, email, send } = await start();
  for (const path of ["forgot", "resend", "verify", "reset"]) {
    const fields = { code: "000000", password: "some password" };
    const known = await send(path, { ...fields, email });
    const unknown = await send(path, { ...fields, email: "nobody@example.org" });
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  }
  expect((await community.mail()).map(({ to }) => to)).not.toContain("nobody@example.org");
});
