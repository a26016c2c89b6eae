import { type Form, type MyForm, toMillis } from "@tribal-news/contract";
import type { PillProps } from "../../components/Pill";
import { strings } from "../../i18n/en";
import { type DraftState, isRivalled } from "../../store/drafts";
import { describeVersion, submissionPill } from "../../utils/submissions";
import { type Clock, formatAgo } from "../../utils/when";

export const LISTS = ["available", "drafts", "submitted"] as const;

interface FormCard {
  id: string;
  title: string;
  detail: string;
  pills: PillProps[];
}

const words = strings.forms;

function cardFor({ id, title, open }: Form, detail: string, pills: PillProps[]): FormCard {
  return { id, title, detail, pills: open ? pills : [...pills, { label: words.closed }] };
}

/** A submitted form that is being changed is both a draft and a submission. */
export function sortIntoLists(
  listed: MyForm[],
  { unsent, refusals }: DraftState,
  clock: Clock,
): Record<(typeof LISTS)[number], FormCard[]> {
  const onlyOnPhone = Object.values(unsent).flatMap((draft) =>
    draft && !listed.some(({ id }) => id === draft.form.id)
      ? { ...draft.form, draft: null, submission: null }
      : [],
  );

  const drafts = [...listed, ...onlyOnPhone].flatMap((form) => {
    const savedAt = (unsent[form.id] ?? form.draft)?.updatedAt;
    if (savedAt === undefined) return [];
    const pills: PillProps[] = [{ label: words.draft, tone: "caution" }];
    if (unsent[form.id]) {
      pills.push({ label: isRivalled(refusals[form.id]) ? words.needsChoice : words.onPhoneOnly });
    }
    const detail = words.savedAt(formatAgo(savedAt, clock));
    return { savedAt: toMillis(savedAt), card: cardFor(form, detail, pills) };
  });

  return {
    available: listed
      .filter(({ id, open, draft, submission }) => open && !draft && !submission && !unsent[id])
      .map((form) => cardFor(form, words.size(form.fields.length, form.requiresSignature), [])),
    drafts: drafts.sort((a, b) => b.savedAt - a.savedAt).map(({ card }) => card),
    submitted: listed.flatMap(({ submission, ...form }) =>
      submission
        ? cardFor(form, describeVersion(submission, clock), [submissionPill(submission.status)])
        : [],
    ),
  };
}
