import { currentUser } from "../store/session";
import { navigator } from "./routes";

const SIGN_IN_SCREENS = ["SignIn", "Register", "Verify", "ForgotPassword", "Setup"];

let waitingAction: (() => void) | undefined;

/** Runs `action` now, or asks a guest to sign in and runs it when they are back. */
export function withAccount(action?: () => void): void {
  if (currentUser()) return action?.();
  waitingAction = action;
  navigator.navigate("SignIn");
}

/** Closes the sign-in screens, after signing in or choosing to be a guest. */
export function leaveSignIn(): void {
  const action = currentUser() ? waitingAction : undefined;
  const state = navigator.getRootState();
  if (!state) return;
  const routes = state.routes.filter((route) => !SIGN_IN_SCREENS.includes(route.name));
  navigator.resetRoot(
    routes.length > 0
      ? { ...state, routes, index: routes.length - 1 }
      : { routes: [{ name: "Tabs" }] },
  );
  action?.();
}

/** Someone who backs out of signing in must not leave their like for the next person. */
export function dropAbandonedAction(): void {
  if (!SIGN_IN_SCREENS.includes(navigator.getCurrentRoute()?.name ?? "")) waitingAction = undefined;
}

/** Closes every screen, so that nothing of the last account stays behind Sign-in. */
export function returnToSignIn(): void {
  if (navigator.isReady()) navigator.resetRoot({ routes: [{ name: "SignIn" }] });
}
