import type { SubmissionStatus, SubmissionVersion } from "@tribal-news/contract";
import type { PillProps } from "../components/Pill";
import { strings } from "../i18n/en";
import { type Clock, formatMoment } from "./when";

export const submissionPill = (status: SubmissionStatus): PillProps => ({
  label: strings.forms.statuses[status],
  tone: status === "reviewed" ? "event" : "news",
});

export const describeVersion = (
  { version, submittedAt }: SubmissionVersion,
  clock: Clock,
): string => strings.forms.version(version, formatMoment(submittedAt, clock));
