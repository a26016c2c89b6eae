import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { reachQuery } from "../api/reach";
import { useAudienceNames } from "../hooks/useAudienceNames";
import { strings } from "../i18n/en";
import { Notice } from "./Notice";

const words = strings.sending.reach;

function GroupReach({ groupIds }: { groupIds: string[] }): ReactElement {
  const reach = useQuery(reachQuery(groupIds)).data;
  const names = useAudienceNames(groupIds);
  const who = words.groups(names.join(", ") || strings.common.chosenGroups.toLowerCase());
  const leftOut = reach ? words.leftOut(reach.accounts, reach.accountsLeftOut) : words.uncounted;
  return <Notice tone="caution" icon="lock" text={`${who} ${leftOut}`} />;
}

/** Names an audience and who is left out of it. Sending never waits for the counts. */
export function AudienceReach({ groupIds }: { groupIds: string[] }): ReactElement {
  if (groupIds.length > 0) return <GroupReach groupIds={groupIds} />;
  return <Notice icon="users" text={words.everyone} />;
}
