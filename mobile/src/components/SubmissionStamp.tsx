import type { Submission } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../context/ClockProvider";
import { shared } from "../styles/shared";
import { describeVersion, submissionPill } from "../utils/submissions";
import { AppText } from "./AppText";
import { Pill } from "./Pill";

/** A submission's status, version and time. */
export function SubmissionStamp({ submission }: { submission: Submission }): ReactElement {
  const clock = useClock();
  return (
    <View style={shared.wrap}>
      <Pill {...submissionPill(submission.status)} />
      <AppText variant="small" tone="secondary" style={shared.shrink}>
        {describeVersion(submission, clock)}
      </AppText>
    </View>
  );
}
