import type { Answers, Form, MyForm } from "@tribal-news/contract";
import { create } from "zustand";
import type { CallFailure } from "../api/failure";
import { toastStorageFull } from "../utils/toast";
import { shelf } from "./savedWork";
import { currentOwner } from "./session";

/** Answers that the server does not have yet. Once it has them, the cached form carries them. */
export interface UnsentDraft {
  /** Kept here too, because the cache may be evicted. */
  form: Form;
  answers: Answers;
  baseRevision: number;
  /** What was last sent with no reply. It is sent again first, to learn whether it landed. */
  unconfirmed?: Answers;
  updatedAt: number;
}

export interface DraftState {
  /** By form id. */
  unsent: Partial<Record<string, UnsentDraft>>;
  /** Why the server last turned a draft down. */
  refusals: Partial<Record<string, CallFailure>>;
}

export const useDrafts = create<DraftState>(() => ({ unsent: {}, refusals: {} }));

const KIND = "drafts";

export const unsentDraft = (formId: string): UnsentDraft | undefined =>
  useDrafts.getState().unsent[formId];

export const useHasUnsentDraft = (formId: string): boolean =>
  useDrafts(({ unsent }) => formId in unsent);

/** Those that another tab has written count too. */
export async function countUnsentDrafts(): Promise<number> {
  const onPhone = await shelf<UnsentDraft>(currentOwner(), KIND).readAll();
  const formIds = Object.keys(useDrafts.getState().unsent);
  return new Set(formIds.concat(onPhone.map(({ form }) => form.id))).size;
}

export const isRivalled = (refusal?: CallFailure): boolean => refusal?.code === "draft_stale";

export const serverAnswers = ({ draft, submission }: MyForm): Answers | undefined =>
  draft?.answers ?? submission?.answers;

export async function loadDrafts(owner: string): Promise<void> {
  useDrafts.setState({ unsent: {}, refusals: {} });
  const drafts = await shelf<UnsentDraft>(owner, KIND).readAll();
  if (owner !== currentOwner()) return;
  useDrafts.setState({ unsent: Object.fromEntries(drafts.map((draft) => [draft.form.id, draft])) });
}

export async function keepDraft(draft: UnsentDraft): Promise<void> {
  useDrafts.setState(({ unsent }) => ({ unsent: { ...unsent, [draft.form.id]: draft } }));
  await shelf<UnsentDraft>(currentOwner(), KIND)
    .write(draft.form.id, draft)
    .catch(toastStorageFull);
}

export function setRefusal(formId: string, refusal?: CallFailure): void {
  useDrafts.setState(({ refusals }) => ({ refusals: { ...refusals, [formId]: refusal } }));
}

export async function forgetDraft(formId: string): Promise<void> {
  const { [formId]: _forgotten, ...unsent } = useDrafts.getState().unsent;
  useDrafts.setState({ unsent });
  setRefusal(formId);
  await shelf(currentOwner(), KIND).remove(formId);
}
