import { Component, type PropsWithChildren, type ReactNode } from "react";
import { reportCrash } from "../device/crashReports";
import { strings } from "../i18n/en";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** Keeps one screen's fault from taking down the rest of the app. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    const action = {
      label: strings.common.retry,
      onPress: () => this.setState({ hasCrashed: false }),
    };
    return (
      <Screen title={strings.common.appName}>
        <EmptyState icon="exclamation-circle" title={strings.common.crashed} action={action} />
      </Screen>
    );
  }
}
