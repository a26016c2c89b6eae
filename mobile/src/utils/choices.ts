import { type Group, type Topic, TOPICS } from "@tribal-news/contract";
import type { Choice } from "../components/ChoiceRow";
import { strings } from "../i18n/en";

export const groupChoice = ({ id, name }: Group): Choice<string> => ({ label: name, value: id });

/** What a post or a notice may be filed under. Only an alert is an emergency. */
export const TOPIC_CHOICES: Choice<Topic>[] = TOPICS.filter((topic) => topic !== "emergency").map(
  (value) => ({ value, label: strings.accounts.me.topics[value] }),
);
