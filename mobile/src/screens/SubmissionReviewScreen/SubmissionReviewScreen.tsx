// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function SubmissionReviewScreen(): ReactElement {
  return <Screen title="SubmissionReview">{null}</Screen>;
}
