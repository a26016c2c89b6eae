import { addFaultSwitch } from "../../server/test/standIn/faults";
import { button, expect, field, PASSWORD, serveApp, test as base, text, WEB_DIR } from "../support";

/** The service worker runs, and `community.fail` sets the server's faults as the stand-in's does. */
export const test = base.extend({
  serviceWorkers: "allow",
  webDir: WEB_DIR,
  async community({ webDir }, use) {
    let faultSwitch;
    const prepare = (app) => (faultSwitch = addFaultSwitch(app));
    const community = await serveApp({ webDir, prepare });
    const fail = (...faults) => {
      faultSwitch.faults = faults;
    };
    await use({ ...community, fail, calls: faultSwitch.calls });
    await community.close();
  },
});

export const banner = (page) =>
  page.getByRole("status").filter({ hasText: "Offline", visible: true });

/** All that the browser keeps for the app, as one string to search. */
export const storedIn = (page) =>
  page.evaluate(async () => JSON.stringify([{ ...localStorage }, await caches.keys()]));

/** Waits until the app can start without the server. The forms are the last thing that it stocks. */
export async function readyForNoSignal(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  await expect.poll(() => storedIn(page)).toContain('[\\"forms\\"]');
}

/** Takes the browser off the network, or puts it back. */
export async function setSignal(page, community, hasSignal) {
  community.fail(...(hasSignal ? [] : [{ kind: "cut" }]));
  if (!hasSignal) community.app.server.closeAllConnections();
  await page.context().setOffline(!hasSignal);
}

export async function signIn(page, { user }) {
  await field(page, "E-mail").fill(user.email);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Sign in").click();
  await expect(text(page, /^Updated/)).toBeVisible();
}

export const likesOf = async (account) => (await account.get("/likes/ids")).ids;
