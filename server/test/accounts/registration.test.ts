import { DAY, MINUTE } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { PASSWORD, setClock, testCommunity } from "../support";
import { codeFrom, otherThan } from "./letters";

const email = "reader@example.org";

async function start(options) {
  const community = await testCommunity(options);
  const send = (path, body) => community.guest.send("POST", `/auth/${path}`, body);
  return {
    community,
    send,
    register: (fields) =>
      codeFrom(community, () =>
        send("register", { name: "Ada Sample", email, password: PASSWORD, ...fields }),
      ),
    resend: () => codeFrom(community, () => send("resend", { email })),
    verify: (code, password = PASSWORD) => send("verify", { email, code, password }),
  };
}

test("a new account is a member in no group, and exists only once its code is entered", async () => {
  const { register, verify, send } = await start();
  const code = await register();
  expect((await send("login", { email, password: PASSWORD })).status).toBe(401);

  const { body } = await verify(` ${code.slice(0, 3)} ${code.slice(3)}`);
  expect(body.user).toMatchObject({ name: "Ada Sample", email, role: "member", groupIds: [] });
  expect(Object.values(body.user.topicPrefs)).not.toContain(false);
  expect((await verify(code)).status).toBe(422);
});

test("an e-mail in other case or with spaces around it is the same account", async () => {
  const { register, verify, send } = await start();
  const { body: first } = await verify(await register({ email: "Reader@Example.org" }));
  const { body: second } = await send("login", {
    email: " reader@example.org ",
    password: PASSWORD,
  });
  expect(second.user.id).toBe(first.user.id);
});

test("bad input names each field, and nothing is mailed", async () => {
  const { send, community } = await start();
  const { status, body } = await send("register", {
    name: " ",
    email: "a@example.org, b@example.org",
    password: "q̓q̓q̓q̓q̓q̓q̓",
  });
  expect(status).toBe(422);
  expect(Object.keys(body.fields).sort()).toEqual(["email", "name", "password"]);
  expect(await community.mail()).toEqual([]);
});

test.each(["before", "after"])(
  "a stranger who registers %s the owner cannot take the address",
  async (when) => {
    const { register, verify, send } = await start();
    const asStranger = () => register({ name: "Stranger", password: "stranger's own" });
    if (when === "before") await asStranger();
    const code = await register();
    if (when === "after") await asStranger();

    expect((await verify(code, "stranger's own")).status).toBe(422);
    expect((await verify(code)).body.user.name).toBe("Ada Sample");
    expect((await send("login", { email, password: "stranger's own" })).status).toBe(401);
  },
);

test("a code sent again replaces the old one, and confirms the owner's registration", async () => {
  const { register, resend, verify } = await start();
  const old = await register();
  await register({ name: "Stranger", password: "stranger's own" });
  const code = await resend();
  expect((await verify(old)).status).toBe(422);
  expect((await verify(code)).body.user.name).toBe("Ada Sample");
});

test("registering an address that has an account looks the same, and tells only its owner", async () => {
  const { community, send } = await start();
  const owner = await community.join({ email });
  const fields = { name: "Stranger", password: "stranger's own" };
  const taken = await send("register", { ...fields, email });
  const free = await send("register", { ...fields, email: "new@example.org" });
  expect([taken.status, taken.body]).toEqual([free.status, free.body]);

  await send("resend", { email });
  for (const letter of (await community.mail()).filter(({ to }) => to === email)) {
    expect(letter.subject).toBe("You already have an account with Sample Nation");
    expect(letter.text).not.toMatch(/\d{6}/);
  }
  expect((await send("login", { email, password: PASSWORD })).body.user).toEqual(owner.user);
});

test("a code lasts 15 minutes, and the registration can be sent another for a day", async () => {
  const { community, register, resend, verify, send } = await start();
  const code = await register();
  setClock(Date.now() + 15 * MINUTE);
  expect((await verify(code)).status).toBe(422);
  await community.app.jobs.runAll();
  expect(await resend()).not.toBe(code);

  setClock(Date.now() + DAY);
  await community.app.jobs.runAll();
  await send("resend", { email });
  expect(await community.mail()).toHaveLength(2);
});

test("a code takes five tries, and an address ten a day, counted across servers", async () => {
  const first = await start();
  const second = await start({ env: first.community.env });
  const guessInTurn = async (code, times) => {
    for (let turn = 0; turn < times; turn++)
      await [first, second][turn % 2].verify(otherThan(code));
  };

  const code = await first.register();
  await guessInTurn(code, 5);
  expect((await first.verify(code)).status).toBe(422);

  const next = await first.resend();
  await guessInTurn(next, 4);
  expect((await second.verify(await first.resend())).status).toBe(429);

  setClock(Date.now() + DAY);
  const last = await first.register();
  await guessInTurn(last, 4);
  expect((await second.verify(last)).status).toBe(200);
});

test("guesses sent all at once get no more tries", async () => {
  const { register, verify } = await start();
  const wrong = otherThan(await register());
  const replies = await Promise.all(Array.from({ length: 25 }, () => verify(wrong)));
  expect(replies.filter(({ status }) => status === 422)).toHaveLength(10);
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(15);
});

test("an address gets ten letters an hour, and the limit is the same with no account", async () => {
  const { community, send } = await start();
  await community.join({ email });
  for (const address of [email, "nobody@example.org"]) {
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => send("forgot", { email: address })),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  }
  expect((await community.mail()).length).toBeLessThanOrEqual(10);
});

test("one network address may make 1,000 tries in ten minutes, and can still read", async () => {
  const { community, send } = await start();
  const statuses = new Set();
  for (let turn = 0; turn < 1000; turn++) statuses.add((await send("register", {})).status);
  expect([...statuses]).toEqual([422]);
  expect((await send("register", {})).body.code).toBe("too_many");
  expect((await community.guest.send("GET", "/feed")).status).toBe(200);
}, 30_000);
