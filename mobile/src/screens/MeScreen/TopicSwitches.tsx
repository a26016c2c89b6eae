import { useMutation } from "@tanstack/react-query";
import { type Topic, TOPICS, type User } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { saveProfile } from "../../api/accounts";
import { AppText } from "../../components/AppText";
import { YesNoField } from "../../components/ChoiceFields";
import { strings } from "../../i18n/en";
import { shared } from "../../styles/shared";
import { toastFailure } from "../../utils/toast";

const words = strings.accounts.me;

function TopicSwitch({ topic, isOn }: { topic: Topic; isOn: boolean }): ReactElement {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (wanted: boolean) => saveProfile({ topicPrefs: { [topic]: wanted } }),
    // Quick taps are sent in turn, so the last one wins.
    scope: { id: "topicPrefs" },
    onError: toastFailure,
  });
  const isLocked = topic === "emergency";
  return (
    <YesNoField
      role="switch"
      label={words.topics[topic]}
      hint={isLocked ? words.alwaysOn : undefined}
      disabled={isLocked}
      value={isPending ? variables : isOn}
      onChange={mutate}
    />
  );
}

export function TopicSwitches({ prefs }: { prefs: User["topicPrefs"] }): ReactElement {
  return (
    <View style={shared.card}>
      <AppText level={2} variant="subheading">
        {words.notifications}
      </AppText>
      <AppText variant="small" tone="secondary">
        {words.notificationsNote}
      </AppText>
      <View>
        {TOPICS.map((topic) => (
          <TopicSwitch key={topic} topic={topic} isOn={prefs[topic]} />
        ))}
      </View>
    </View>
  );
}
