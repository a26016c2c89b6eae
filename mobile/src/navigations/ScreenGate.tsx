import type { Role } from "@tribal-news/contract";
import type { PropsWithChildren, ReactElement } from "react";
import { CrashBoundary } from "../components/CrashBoundary";
import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/Screen";
import { strings } from "../i18n/en";
import { useUser } from "../store/session";
import { withAccount } from "./signInFlow";

export type Needs = "anyone" | "account" | "support" | "admin";

const ROLES: Partial<Record<Needs, Role[]>> = { admin: ["admin"], support: ["admin", "support"] };
const { common } = strings;

type ScreenGateProps = PropsWithChildren<{ needs: Needs; title?: string }>;

/** Wraps every screen. It only spares people a dead end: the server decides what they may have. */
export function ScreenGate({
  needs,
  title = common.appName,
  children,
}: ScreenGateProps): ReactElement {
  const user = useUser();
  if (needs !== "anyone" && !user) {
    const action = { label: common.signIn, onPress: () => withAccount() };
    return (
      <Screen title={title}>
        <EmptyState
          icon="user"
          title={common.signInTitle}
          hint={common.signInHint}
          action={action}
        />
      </Screen>
    );
  }
  if (user && ROLES[needs]?.includes(user.role) === false) {
    return (
      <Screen title={title}>
        <EmptyState icon="lock" title={common.notAllowedTitle} hint={common.notAllowedHint} />
      </Screen>
    );
  }
  return <CrashBoundary>{children}</CrashBoundary>;
}
