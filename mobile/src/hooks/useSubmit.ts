import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { type FieldValues, get, type Path, type UseFormReturn } from "react-hook-form";
import { fieldsOf } from "../api/failure";
import { strings } from "../i18n/en";
import { showFirstError } from "../store/firstError";
import { uploadsUnderWay } from "../store/uploads";
import { showToast, toastFailure } from "../utils/toast";

/**
 * The press handler of a form's main button. It validates, calls `send`, and puts the server's
 * messages under their fields or in a toast. The idempotency key stays the same until a send
 * succeeds, so trying again after a lost reply stores nothing twice.
 */
export function useSubmit<Values extends FieldValues, Checked = Values>(
  form: UseFormReturn<Values, unknown, Checked>,
  send: (values: Checked, idempotencyKey: string) => Promise<unknown>,
): () => Promise<void> {
  const key = useRef<string | null>(null);
  const isSending = useRef(false);

  function showFailure(error: unknown): void {
    const fields = Object.entries(fieldsOf(error));
    const shown = fields.filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, message] of shown) form.setError(name as Path<Values>, { message });
    if (shown.length === 0 || shown.length < fields.length) toastFailure(error);
    if (shown.length > 0) void showFirstError();
  }

  async function attempt(values: Checked): Promise<void> {
    try {
      await send(values, (key.current ??= randomUUID()));
      key.current = null;
    } catch (error) {
      showFailure(error);
    }
  }

  return async () => {
    if (isSending.current) return;
    if (uploadsUnderWay.size > 0) return showToast(strings.media.stillSending);
    isSending.current = true;
    await form
      .handleSubmit(attempt, () => void showFirstError())()
      .finally(() => (isSending.current = false));
  };
}
