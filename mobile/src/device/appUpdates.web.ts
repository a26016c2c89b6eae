import { HOUR } from "@tribal-news/contract";

type OnReady = (restart: () => void) => void;

const reload = (): void => window.location.reload();

async function register(onReady: OnReady): Promise<void> {
  const { serviceWorker } = navigator;
  const registration = await serviceWorker.register("/app/sw.js");
  let running = serviceWorker.controller;
  let isOutdated = false;

  function restart(): void {
    // With none waiting, another tab has already let the new version in.
    if (!registration.waiting) return reload();
    serviceWorker.addEventListener("controllerchange", reload);
    registration.waiting.postMessage({ type: "SKIP_WAITING" });
  }

  // Nothing has been typed yet, so a version that was already waiting takes over now.
  if (running && registration.waiting) return restart();

  function offer(): void {
    isOutdated ||= !!running && !!registration.waiting;
    if (isOutdated) onReady(restart);
  }
  function follow(): void {
    const worker = registration.installing;
    worker?.addEventListener("statechange", () => worker.state === "installed" && offer());
  }
  function check(): void {
    if (isOutdated) offer();
    else registration.update().catch(() => {});
  }

  follow();
  registration.addEventListener("updatefound", follow);
  serviceWorker.addEventListener("controllerchange", () => {
    isOutdated ||= !!running;
    running = serviceWorker.controller;
  });
  // An app on the home screen is resumed for weeks, and never reloaded.
  document.addEventListener("visibilitychange", () => document.hidden || check());
  setInterval(check, HOUR);
}

/** Installs the service worker that starts the app offline, and reports each new version. */
export function watchForUpdates(onReady: OnReady): void {
  // Browsers offer no service worker over plain HTTP or in some private windows.
  register(onReady).catch(() => {});
}
