import { countUnsentDrafts } from "./drafts";
import { countEditorDrafts } from "./editorDrafts";
import { useOutbox } from "./outbox";

/** What signing out would lose. */
export async function countUnsentWork(): Promise<number> {
  const [formDrafts, editorDrafts] = await Promise.all([countUnsentDrafts(), countEditorDrafts()]);
  return useOutbox.getState().errands.length + formDrafts + editorDrafts;
}
