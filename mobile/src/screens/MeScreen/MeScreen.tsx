import { type ReactElement, useState } from "react";
import { Button } from "../../components/Button";
import { LinkCard } from "../../components/LinkCard";
import { Screen } from "../../components/Screen";
import { strings } from "../../i18n/en";
import { navigator } from "../../navigations/routes";
import { useUser } from "../../store/session";
import { countUnsentWork } from "../../store/unsentWork";
import { DeletionSheet, SignOutSheet } from "./LeavingSheets";
import { NameSheet } from "./NameSheet";
import { NotificationWarning } from "./NotificationWarning";
import { ProfileCard } from "./ProfileCard";
import { TopicSwitches } from "./TopicSwitches";

const words = strings.accounts.me;

type OpenSheet = { kind: "name" | "delete" } | { kind: "signOut"; unsent: number };

export function MeScreen(): ReactElement | null {
  const user = useUser();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  if (!user) return null;
  const close = (): void => setSheet(null);

  return (
    <Screen title={strings.common.tabs.Me}>
      <ProfileCard user={user} onEdit={() => setSheet({ kind: "name" })} />
      {user.role === "admin" && (
        <LinkCard
          icon="th-large"
          title={words.console}
          detail={words.consoleDetail}
          onPress={() => navigator.navigate("Console")}
        />
      )}
      {user.role === "support" && (
        <LinkCard
          icon="inbox"
          title={strings.support.tickets.desk}
          detail={words.deskDetail}
          onPress={() => navigator.navigate("TicketDesk")}
        />
      )}
      <LinkCard
        icon="life-ring"
        title={words.support}
        detail={words.supportDetail}
        onPress={() => navigator.navigate("Support")}
      />
      <NotificationWarning />
      <TopicSwitches prefs={user.topicPrefs} />
      <Button
        look="outlined"
        icon="sign-out-alt"
        label={words.signOut}
        onPress={async () => setSheet({ kind: "signOut", unsent: await countUnsentWork() })}
      />
      <Button
        look="text"
        label={words.deleteAccount}
        onPress={() => setSheet({ kind: "delete" })}
      />
      {sheet?.kind === "name" && <NameSheet name={user.name} onClose={close} />}
      {sheet?.kind === "signOut" && <SignOutSheet unsent={sheet.unsent} onClose={close} />}
      {sheet?.kind === "delete" && <DeletionSheet onClose={close} />}
    </Screen>
  );
}
