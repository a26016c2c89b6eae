import { whenRefreshIsRefused } from "../api/tokens";
import { loadIcons } from "../components/Icon";
import { watchForUpdates } from "../device/appUpdates";
import { startCrashReports, tagCrashReports } from "../device/crashReports";
import { loadTypefaces } from "../device/typefaces";
import { strings } from "../i18n/en";
import { returnToSignIn } from "../navigations/signInFlow";
import {
  expireSession,
  onOwnerChange,
  type OwnerListener,
  restoreAccount,
  watchSignOuts,
} from "../store/account";
import { startCourier } from "../store/courier";
import { openFiles } from "../store/keptFiles";
import { loadDrafts } from "../store/drafts";
import { startDraftSync } from "../store/draftSync";
import { loadOutbox } from "../store/outbox";
import { watchPosts } from "../store/postsOnPhone";
import { currentUser, GUEST } from "../store/session";
import { stopAll } from "../utils/stopAll";
import { showToast } from "../utils/toast";
import { watchConnection } from "./watchConnection";
import { watchLive } from "./watchLive";
import { watchPush } from "./watchPush";

/** Each loads the new owner's things from the phone, or clears the last one's. None may use the network. */
const OWNER_LISTENERS: OwnerListener[] = [
  loadOutbox,
  loadDrafts,
  openFiles,
  () => tagCrashReports(currentUser()?.id ?? null),
  (owner, previous) => {
    if (owner === GUEST && previous !== null) returnToSignIn();
  },
];

/** Each starts once the account is restored, and returns how to stop. */
const SERVICES: (() => () => void)[] = [
  watchConnection,
  watchLive,
  watchPush,
  startCourier,
  startDraftSync,
  watchPosts,
  watchSignOuts,
];

function offerUpdate(restart: () => void): void {
  // This version's files go as soon as any tab takes the new one.
  import("../navigations/lateScreens").catch(() => {});
  const action = { label: strings.common.update, onPress: restart };
  showToast(strings.common.updateReady, { action });
}

/** Readies the app from what is on the phone alone. Resolves to how to shut it down. */
export async function startApp(): Promise<() => void> {
  startCrashReports();
  whenRefreshIsRefused(async () => {
    await expireSession();
    showToast(strings.common.sessionEnded);
  });
  const stops = OWNER_LISTENERS.map(onOwnerChange);
  void loadIcons();
  await Promise.allSettled([loadTypefaces(), restoreAccount()]);
  stops.push(...SERVICES.map((start) => start()));
  watchForUpdates(offerUpdate);
  return () => stopAll(stops);
}
