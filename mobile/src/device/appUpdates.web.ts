import { HOUR } from "@tribal-news/contract";

async function register(onReady: (restart: () => void) => void): Promise<void> {
  const { serviceWorker } = navigator;
  const registration = await serviceWorker.register("/app/sw.js");
  // A new version waits: taking over at once would pull the late-loaded screens from under this page.
  const offer = (): void => {
    if (!registration.waiting || !serviceWorker.controller) return;
    onReady(() => {
      serviceWorker.addEventListener("controllerchange", () => window.location.reload());
      registration.waiting?.postMessage({ type: "SKIP_WAITING" });
    });
  };
  const follow = (): void => registration.installing?.addEventListener("statechange", offer);
  registration.addEventListener("updatefound", follow);
  follow();
  offer();
  setInterval(() => registration.update().catch(() => {}), HOUR);
}

/** Installs the service worker that starts the app offline, and reports each new version. */
export function watchForUpdates(onReady: (restart: () => void) => void): void {
  // Browsers offer no service worker over plain HTTP or in some private windows.
  register(onReady).catch(() => {});
}
