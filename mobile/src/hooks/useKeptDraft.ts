import type { Post } from "@tribal-news/contract";
import { useEffect } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { editorDrafts } from "../store/editorDrafts";
import { toastStorageFull } from "../utils/toast";

/** The values that differ from those that the form opened with. */
export function changedValues(values: FieldValues, defaults: FieldValues = {}): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaults[name]),
    ),
  );
}

/**
 * Keeps a form's changes on the phone under `id`, and restores them when it opens again. Only changed
 * fields are kept, so the rest follow the server. Call `discard` once they are sent or unwanted.
 * An `editedPost` is kept with them, so that it can be opened again with no signal.
 */
export function useKeptDraft<Values extends FieldValues, Checked = Values>(
  form: UseFormReturn<Values, unknown, Checked>,
  id: string,
  editedPost?: Post,
): { discard(): Promise<void> } {
  useEffect(() => {
    const drafts = editorDrafts();
    const changes = (): FieldValues =>
      changedValues(form.getValues(), form.formState.defaultValues);
    let isOpen = true;
    let written = "{}";

    function keep(): void {
      const changed = changes();
      const text = JSON.stringify(changed);
      if (text === written) return;
      written = text;
      (text === "{}" ? drafts.remove(id) : drafts.write(id, { ...changed, editedPost })).catch(
        toastStorageFull,
      );
    }

    void drafts.read(id).then((kept) => {
      if (!kept || !isOpen) return;
      const { editedPost: _, ...fields } = kept;
      // Whatever was typed while the phone was being read wins.
      form.reset({ ...form.getValues(), ...fields, ...changes() }, { keepDefaultValues: true });
    });
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: keep });
    return () => {
      isOpen = false;
      unsubscribe();
    };
  }, [form, id, editedPost]);

  return { discard: () => editorDrafts().remove(id) };
}
