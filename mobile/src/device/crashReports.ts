type Sentry = typeof import("@sentry/react-native");

let sentry: Promise<Sentry | null> = Promise.resolve(null);

/** Starts Sentry if the app was built with a DSN. Nothing that goes wrong here reaches the app. */
export function startCrashReports(): void {
  if (!process.env.EXPO_PUBLIC_SENTRY_DSN) return;
  sentry = import("@sentry/react-native")
    .then((loaded) => {
      loaded.init({
        dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
        sendDefaultPii: false,
        // Breadcrumbs and request details hold addresses, labels and typed text.
        maxBreadcrumbs: 0,
        beforeSend: (event) => ({ ...event, request: undefined, extra: undefined }),
      });
      return loaded;
    })
    .catch(() => null);
}

function withSentry(act: (loaded: Sentry) => unknown): void {
  sentry.then((loaded) => loaded && act(loaded)).catch(() => {});
}

export function tagCrashReports(userId: string | null): void {
  withSentry((loaded) => loaded.setUser(userId ? { id: userId } : null));
}

export function reportCrash(error: unknown): void {
  withSentry((loaded) => loaded.captureException(error));
}
