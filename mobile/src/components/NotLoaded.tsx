import type { ReactElement } from "react";
import { hasStatus, isOfflineFailure, messageOf } from "../api/failure";
import { strings } from "../i18n/en";
import { EmptyState } from "./EmptyState";
import { Skeletons } from "./Skeletons";

export interface PendingQuery {
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

interface NotLoadedProps {
  query: PendingQuery;
  whenOffline?: { title: string; hint: string };
}

/** Stands where a query's data will be: skeletons while it loads, then the reason and a retry. */
export function NotLoaded({ query, whenOffline }: NotLoadedProps): ReactElement {
  if (!query.error) return <Skeletons />;
  if (hasStatus(query.error, 404))
    return <EmptyState icon="eye-slash" title={messageOf(query.error)} />;
  const isOffline = isOfflineFailure(query.error);
  return (
    <EmptyState
      icon={isOffline ? "wifi" : "exclamation-circle"}
      title={strings.common.loadFailed}
      hint={isOffline ? strings.common.offlineHint : messageOf(query.error)}
      {...(isOffline && whenOffline)}
      action={{
        label: strings.common.retry,
        busy: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );
}
