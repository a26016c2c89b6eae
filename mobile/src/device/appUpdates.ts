/** Phones are updated through their stores, so only the web build has anything to watch. */
export function watchForUpdates(_onReady: (restart: () => void) => void): void {}
