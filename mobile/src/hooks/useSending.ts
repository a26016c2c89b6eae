import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { Path, PathValue, UseFormReturn } from "react-hook-form";
import { CallFailure } from "../api/failure";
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
  discard: () => Promise<void>;
}

interface SendingOptions<Checked, Reply> {
  draftId: string;
  deliver: (input: Checked, key: string) => Promise<Reply>;
  onSent: (reply: Reply) => void;
}

export const wasSentBefore = (failure: unknown): boolean =>
  failure instanceof CallFailure && failure.code === "key_reused";

/** A message that cannot be taken back: kept on the phone, confirmed, sent once, and never queued. */
export function useSending<Values extends Sendable, Checked, Reply>(
  form: UseFormReturn<Values, unknown, Checked>,
  { draftId, deliver, onSent }: SendingOptions<Checked, Reply>,
): Sending<Checked> {
  const { discard } = useKeptDraft(form, draftId);
  const [reviewed, setReviewed] = useState<Checked | null>(null);
  const [failure, setFailure] = useState<unknown>(null);

  const newKey = (): void =>
    form.setValue("key" as Path<Values>, randomUUID() as PathValue<Values, Path<Values>>);

  function heldKey(): string {
    if (!form.getValues().key) newKey();
    return form.getValues().key;
  }

  const review = useSubmit(form, async (input) => {
    // Made now, so that it is on the phone before anything is sent.
    heldKey();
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
      if (error instanceof CallFailure && Object.keys(error.fields).length > 0) {
        setReviewed(null);
        throw error;
      }
    }
  });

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
    discard,
  };
}
