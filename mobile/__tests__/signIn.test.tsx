import { currentUser } from "../src/store/session";
import {
  goTo,
  openApp,
  openTab,
  PASSWORD,
  press,
  reopenApp,
  sees,
  startStandIn,
  type,
  waitFor,
} from "./support/app";

const email = "ada@example.org";
const mailedCode = (standIn) =>
  waitFor(async () => /\d{6}/.exec((await standIn.mail()).at(-1).subject)[0]);
const isSignedIn = () => waitFor(() => expect(currentUser()?.email).toBe(email));

async function register() {
  await press("Create an account");
  await type("Name", "Ada Sample");
  await type("E-mail", "Ada@Example.org");
  await type("Password", PASSWORD);
  await press("Send my code");
  await sees(/We sent a message to ada@example.org/);
}

test("a wrong code is said under its field, and a lost reply to the right one loses nothing", async () => {
  const standIn = await startStandIn();
  await openApp();
  await register();
  const code = await mailedCode(standIn);
  await type("Six-digit code", code === "000000" ? "000001" : "000000");
  await press("Confirm");
  await sees(/This code is wrong/);

  await standIn.fail({ kind: "lostReply", path: "/auth/verify", times: 1 });
  await type("Six-digit code", code);
  await press("Confirm");
  await sees("You're offline");
  await press("Confirm");
  await isSignedIn();
});

test("someone whose phone closed the app while they read the mail can still enter the code", async () => {
  const standIn = await startStandIn();
  await openApp();
  await register();
  await reopenApp();
  await press("Create an account");
  await press("I already have a code");
  await sees(/that you chose/);
  await type("E-mail", email);
  await type("Password", PASSWORD);
  await type("Six-digit code", await mailedCode(standIn));
  await press("Confirm");
  await isSignedIn();
});

test("a guest signs in with spaces around the e-mail, and is back where they were", async () => {
  const standIn = await startStandIn();
  await standIn.join({ email, name: "Ada Sample" });
  await openApp();
  await press("Continue as guest");
  await openTab("Me");
  await press("Sign in");
  await type("E-mail", " ADA@example.org ");
  await type("Password", "not the one");
  await press("Sign in");
  await sees(/do not match/);
  await type("Password", PASSWORD);
  await press("Sign in");
  await sees("Ada Sample");
});

test("a forgotten password is reset with a mailed code", async () => {
  const standIn = await startStandIn();
  const elsewhere = await standIn.join({ email });
  await openApp();
  await goTo("ForgotPassword");
  await type("E-mail", email);
  await press("Send my code");
  await type("Six-digit code", await mailedCode(standIn));
  await type("New password", "short");
  await press("Set new password");
  await sees("Use at least 8 characters.");
  await type("New password", "a longer one");
  await press("Set new password");
  await isSignedIn();
  expect((await elsewhere.send("GET", "/me")).status).toBe(401);
});
