import type { SubmissionVersion } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useClock } from "../context/ClockProvider";
import { shared } from "../styles/shared";
import { describeVersion } from "../utils/submissions";
import { AnswerSheet } from "./AnswerSheet";
import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { LinkCard } from "./LinkCard";

interface VersionHistoryProps {
  title: string;
  /** Oldest first. */
  versions: SubmissionVersion[];
}

export function VersionHistory({ title, versions }: VersionHistoryProps): ReactElement | null {
  const clock = useClock();
  const [shown, setShown] = useState<SubmissionVersion | null>(null);
  if (versions.length === 0) return null;
  return (
    <View style={shared.stack}>
      <AppText level={2} variant="subheading">
        {title}
      </AppText>
      {[...versions].reverse().map((each) => (
        <LinkCard
          key={each.version}
          title={describeVersion(each, clock)}
          onPress={() => setShown(each)}
        />
      ))}
      {shown && (
        <BottomSheet title={describeVersion(shown, clock)} onClose={() => setShown(null)}>
          <AnswerSheet {...shown} />
        </BottomSheet>
      )}
    </View>
  );
}
