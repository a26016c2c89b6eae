import type { ErrorEvent } from "@sentry/react-native";

type Sentry = typeof import("@sentry/react-native");

let sentry: Promise<Sentry | null> = Promise.resolve(null);

/**
 * A report tells what kind of error it was, where in the code, on what phone and for which account.
 * An error's own words are left out, since they may quote an answer, an address or a file's name.
 */
function withoutContent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: event.user && { id: event.user.id },
    exception: { values: event.exception?.values?.map((error) => ({ ...error, value: "" })) },
    message: undefined,
    breadcrumbs: undefined,
    request: undefined,
    extra: undefined,
  };
}

/** Starts Sentry if the app was built with a DSN. Nothing that goes wrong here reaches the app. */
export function startCrashReports(): void {
  if (!process.env.EXPO_PUBLIC_SENTRY_DSN) return;
  sentry = import("@sentry/react-native")
    .then((loaded) => {
      loaded.init({
        dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
        sendDefaultPii: false,
        // Sessions would tell Sentry of each time that someone opens the app.
        enableAutoSessionTracking: false,
        // A native crash does not pass through `beforeSend`, so no breadcrumb may be kept at all.
        maxBreadcrumbs: 0,
        beforeSend: withoutContent,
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
