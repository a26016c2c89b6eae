import type { User } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ChoiceRow } from "../../components/ChoiceRow";
import { LinkCard } from "../../components/LinkCard";
import type { PillProps } from "../../components/Pill";
import { strings } from "../../i18n/en";
import { shared } from "../../styles/shared";

const { people: words, roles } = strings.office;

interface PersonCardProps {
  person: User;
  /** Given only while several people are being chosen. */
  isChosen?: boolean;
  onPress: () => void;
}

export function PersonCard({ person, isChosen, onPress }: PersonCardProps): ReactElement {
  const { name, email, role, groupNames } = person;
  if (isChosen !== undefined) {
    const hint = `${email}\n${groupNames.join(", ") || words.noGroup}`;
    return (
      <View style={shared.card}>
        <ChoiceRow role="checkbox" label={name} hint={hint} isOn={isChosen} onPress={onPress} />
      </View>
    );
  }
  const pills: PillProps[] = groupNames.map((label) => ({ label }));
  if (pills.length === 0) pills.push({ label: words.noGroup, tone: "caution" });
  if (role !== "member" && !groupNames.includes(roles[role]))
    pills.unshift({ label: roles[role], tone: "brand" });
  return <LinkCard title={name} detail={email} pills={pills} onPress={onPress} />;
}
