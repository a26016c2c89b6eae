import { type Answers, type MyForm, sameAnswers, SECOND, takingTurns } from "@tribal-news/contract";
import debounce from "lodash.debounce";
import { CallFailure, hasStatus } from "../api/failure";
import {
  amendCachedForm,
  cachedForm,
  deleteDraft,
  fetchForm,
  FORMS_KEY,
  putDraft,
} from "../api/forms";
import { refreshQueries } from "../api/serverCache";
import { stopAll } from "../utils/stopAll";
import { isOfflineNow, onReconnect } from "./connection";
import { forgetDraft, isRivalled, keepDraft, setRefusal, unsentDraft, useDrafts } from "./drafts";
import { currentOwner } from "./session";

const AUTOSAVE_DELAY = 2 * SECOND;
const RETRY_DELAY = 30 * SECOND;
const REFUSED = [404, 409, 413, 422];

/** Draft calls go one at a time, so that each knows the revision that the last one made. */
const inTurn = takingTurns();

async function deliver(formId: string): Promise<void> {
  const owner = currentOwner();
  const draft = unsentDraft(formId);
  if (!draft) return;
  const latest = (): typeof draft | undefined =>
    owner === currentOwner() ? unsentDraft(formId) : undefined;
  const answers = draft.unconfirmed ?? draft.answers;
  await keepDraft({ ...draft, unconfirmed: answers });
  if (!latest()) return;

  try {
    const saved = await putDraft(formId, { answers, baseRevision: draft.baseRevision });
    const now = latest();
    if (!now) return;
    amendCachedForm(formId, { draft: saved });
    if (sameAnswers(now.answers, answers)) return await forgetDraft(formId);
    await keepDraft({ ...now, baseRevision: saved.revision, unconfirmed: undefined });
  } catch (error) {
    if (!(error instanceof CallFailure && hasStatus(error, ...REFUSED))) throw error;
    const rival = isRivalled(error) ? await fetchForm(formId) : null;
    const now = latest();
    if (!now) return;
    if (rival) amendCachedForm(formId, rival);
    else void refreshQueries(FORMS_KEY);
    setRefusal(formId, error);
    await keepDraft({ ...now, unconfirmed: undefined });
    throw error;
  }
  if (draft.unconfirmed) await deliver(formId);
}

/** Resolves once the server has the draft, and rejects with the reason when it does not. */
export const sendDraft = (formId: string): Promise<void> => inTurn(() => deliver(formId));

function sendAll(): void {
  if (isOfflineNow()) return;
  // A draft that fails stays on the phone, and its refusal shows on its form.
  for (const formId of Object.keys(useDrafts.getState().unsent)) {
    sendDraft(formId).catch(
      (error: unknown) => hasStatus(error, 0, ...REFUSED) || sendDraftsLater(),
    );
  }
}

const sendDraftsSoon = debounce(sendAll, AUTOSAVE_DELAY);
const sendDraftsLater = debounce(sendAll, RETRY_DELAY);

/** Writes the answers to the phone now, and sends them after a pause in typing. */
export function editDraft(shown: MyForm, answers: Answers): Promise<void> {
  const { draft, submission: _submission, ...form } = shown;
  const earlier = unsentDraft(form.id);
  // A save that has just landed is in the cache before it is on the screen.
  const baseRevision = earlier?.baseRevision ?? (cachedForm(form.id)?.draft ?? draft)?.revision;
  sendDraftsSoon();
  return keepDraft({
    ...earlier,
    form,
    answers,
    baseRevision: baseRevision ?? 0,
    updatedAt: Date.now(),
  });
}

/** Settles a disagreement for this device, over the other device's draft as it was shown. */
export function overruleRival({ id, draft: rival }: MyForm): Promise<void> {
  return inTurn(async () => {
    const draft = unsentDraft(id);
    if (!draft) return;
    setRefusal(id);
    await keepDraft({ ...draft, baseRevision: rival?.revision ?? 0, unconfirmed: undefined });
    await deliver(id);
  });
}

export function discardDraft(formId: string): Promise<void> {
  return inTurn(async () => {
    if (cachedForm(formId)?.draft || unsentDraft(formId)?.unconfirmed) {
      await deleteDraft(formId).catch((error: unknown) => {
        if (!hasStatus(error, 404)) throw error;
      });
      amendCachedForm(formId, { draft: null });
    }
    await forgetDraft(formId);
  });
}

/** Sends unsent drafts at start, after a sign-in and on reconnecting. Returns how to stop. */
export function startDraftSync(): () => void {
  sendAll();
  const stops = [
    onReconnect(sendAll),
    useDrafts.subscribe((now, before) => {
      const hasArrivals = Object.keys(now.unsent).some((formId) => !before.unsent[formId]);
      if (hasArrivals) sendDraftsSoon();
    }),
  ];
  return () => {
    sendDraftsSoon.cancel();
    sendDraftsLater.cancel();
    stopAll(stops);
  };
}
