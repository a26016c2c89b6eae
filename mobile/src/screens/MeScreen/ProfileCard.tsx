import type { User } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { PillRow } from "../../components/PillRow";
import { RoundButton } from "../../components/RoundButton";
import { strings } from "../../i18n/en";
import { shared } from "../../styles/shared";

const words = strings.accounts.me;

export function ProfileCard({ user, onEdit }: { user: User; onEdit: () => void }): ReactElement {
  return (
    <View style={shared.card}>
      <View style={shared.row}>
        <AppText level={2} variant="heading" style={shared.fill}>
          {user.name}
        </AppText>
        <RoundButton onLight icon="pen" label={words.editName} onPress={onEdit} />
      </View>
      <AppText tone="secondary">{user.email}</AppText>
      {user.role !== "member" && (
        <AppText variant="smallStrong" tone="brand">
          {strings.office.roles[user.role]}
        </AppText>
      )}
      <View style={shared.rule} />
      <AppText level={3} variant="strong">
        {words.groups}
      </AppText>
      {user.groupNames.length > 0 ? (
        <PillRow pills={user.groupNames.map((label) => ({ label, tone: "brand" }))} />
      ) : (
        <AppText>{words.noGroups}</AppText>
      )}
      <AppText variant="small" tone="secondary">
        {words.groupsNote}
      </AppText>
    </View>
  );
}
