import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { markReviewed, submissionQuery } from "../../api/managedForms";
import { AnswerSheet } from "../../components/AnswerSheet";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { NotLoadedScreen } from "../../components/NotLoadedScreen";
import { Screen } from "../../components/Screen";
import { SubmissionStamp } from "../../components/SubmissionStamp";
import { VersionHistory } from "../../components/VersionHistory";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { shared } from "../../styles/shared";
import { toastFailure } from "../../utils/toast";

const words = strings.forms.console;

export function SubmissionReviewScreen({ route }: ScreenProps<"SubmissionReview">): ReactElement {
  const query = useQuery(submissionQuery(route.params.id));
  const review = useMutation({ mutationFn: markReviewed, onError: toastFailure });
  const submission = query.data;
  if (!submission) return <NotLoadedScreen title={words.submission} query={query} />;

  const footer = submission.status !== "reviewed" && (
    <Button
      icon="check"
      label={words.markReviewed}
      busy={review.isPending}
      onPress={() => review.mutate(submission)}
    />
  );
  return (
    <Screen title={words.submission} footer={footer}>
      <View style={shared.tightStack}>
        <AppText level={2} variant="title">
          {submission.formTitle}
        </AppText>
        <AppText variant="strong">{submission.userName ?? words.deletedAccount}</AppText>
        {submission.userEmail && (
          <AppText selectable tone="secondary">
            {submission.userEmail}
          </AppText>
        )}
      </View>
      <SubmissionStamp submission={submission} />
      <AnswerSheet {...submission} />
      <VersionHistory title={strings.forms.earlierVersions} versions={submission.history} />
    </Screen>
  );
}
