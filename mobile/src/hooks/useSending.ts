import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";
import { type Path, type PathValue, type UseFormReturn, useWatch } from "react-hook-form";
import { receiptQuery } from "../api/alerts";
import { fieldsOf, hasCode, isOfflineFailure } from "../api/failure";
import { strings } from "../i18n/en";
import { showToast } from "../utils/toast";
import { useKeptDraft } from "./useKeptDraft";
import { useSubmit } from "./useSubmit";

/** The idempotency key is kept with the words, so that a retry after a restart is still a retry. */
export interface Sendable {
  /** Empty until the first review. */
  key: string;
}

export interface Sending<Checked = unknown> {
  /** Checks the form, and sets `reviewed` if all is well. */
  review: () => Promise<void>;
  reviewed: Checked | null;
  stopReviewing: () => void;
  send: () => Promise<void>;
  /** For when an earlier version went out, and this one is wanted too. */
  sendAsNew: () => Promise<void>;
  isSending: boolean;
  /** Why the last try failed. */
  failure: unknown;
  /** Deletes the draft, and empties the form. */
  startAgain: () => Promise<void>;
}

interface SendingOptions<Checked, Reply> {
  draftId: string;
  deliver: (input: Checked, key: string) => Promise<Reply>;
  onSent: (reply: Reply) => void;
}

export const wasSentBefore = (failure: unknown): boolean => hasCode(failure, "key_reused");

/** A message that cannot be taken back: kept on the phone, confirmed, sent once, and never queued. */
export function useSending<Values extends Sendable, Checked, Reply>(
  form: UseFormReturn<Values, unknown, Checked>,
  { draftId, deliver, onSent }: SendingOptions<Checked, Reply>,
): Sending<Checked> {
  const { discard } = useKeptDraft(form, draftId);
  const [reviewed, setReviewed] = useState<Checked | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const [keyMadeHere, setKeyMadeHere] = useState("");
  const key = useWatch({ control: form.control, name: "key" as Path<Values> }) as string;

  function newKey(): void {
    const made = randomUUID();
    setKeyMadeHere(made);
    form.setValue("key" as Path<Values>, made as PathValue<Values, Path<Values>>);
  }

  function heldKey(): string {
    if (!form.getValues().key) newKey();
    return form.getValues().key;
  }

  async function startAgain(): Promise<void> {
    form.reset();
    setReviewed(null);
    setFailure(null);
    await discard();
  }

  const review = useSubmit(form, async (input) => {
    // Made now, so that it is on the phone before anything is sent.
    heldKey();
    // A refusal was of other words, but a doubt about what went out still stands.
    if (!isOfflineFailure(failure) && !wasSentBefore(failure)) setFailure(null);
    setReviewed(input);
  });
  const send = useSubmit(form, async (input) => {
    setFailure(null);
    try {
      const reply = await deliver(input, heldKey());
      await discard();
      setReviewed(null);
      onSent(reply);
    } catch (error) {
      setFailure(error);
      if (Object.keys(fieldsOf(error)).length > 0) {
        setReviewed(null);
        throw error;
      }
    }
  });

  // A reply may have been lost, just now or on an earlier visit. Once the server holds the key, a
  // repeat stores nothing: it only tells whether these are the words that went out.
  const isWaitedFor = isOfflineFailure(failure);
  const isFromEarlier = key !== "" && key !== keyMadeHere && !failure && !reviewed;
  const isInDoubt = isWaitedFor || isFromEarlier;
  const receipt = useQuery({ ...receiptQuery(key), enabled: isInDoubt });
  const clearIfSent = form.handleSubmit((input) =>
    deliver(input, key).then(async () => {
      await startAgain();
      showToast(strings.sending.wentOutEarlier);
    }, setFailure),
  );
  const settle = useEffectEvent(() => {
    if (isInDoubt) void (key === keyMadeHere || reviewed ? send() : clearIfSent());
  });
  useEffect(() => {
    if (receipt.data?.wasStored) settle();
  }, [receipt.data, receipt.dataUpdatedAt]);

  return {
    review,
    reviewed,
    stopReviewing: () => setReviewed(null),
    send,
    sendAsNew() {
      newKey();
      return send();
    },
    isSending: form.formState.isSubmitting,
    failure,
    startAgain,
  };
}
