import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { managedFormQuery, submissionsQuery } from "../../api/managedForms";
import { itemsOf } from "../../api/paged";
import { Button } from "../../components/Button";
import { CardList } from "../../components/CardList";
import { LinkCard } from "../../components/LinkCard";
import { Screen } from "../../components/Screen";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { describeVersion, submissionPill } from "../../utils/submissions";

const words = strings.forms.console;

export function SubmissionsScreen({ route, navigation }: ScreenProps<"Submissions">): ReactElement {
  const { formId } = route.params;
  const clock = useClock();
  const form = useQuery(managedFormQuery(formId)).data;
  const query = useInfiniteQuery(submissionsQuery(formId));
  const footer = (
    <Button
      look="outlined"
      icon="pen"
      label={words.editForm}
      onPress={() => navigation.navigate("FormBuilder", { id: formId })}
    />
  );
  return (
    <Screen title={form?.title ?? words.submissions} layout="list" footer={footer}>
      <CardList
        query={query}
        items={itemsOf(query.data)}
        empty={{ icon: "inbox", title: words.noSubmissions, hint: words.noSubmissionsHint }}
        renderCard={(submission) => (
          <LinkCard
            title={submission.userName ?? words.deletedAccount}
            detail={describeVersion(submission, clock)}
            pills={[submissionPill(submission.status)]}
            onPress={() => navigation.navigate("SubmissionReview", { id: submission.id })}
          />
        )}
      />
    </Screen>
  );
}
