import { countUnsentDrafts } from "./drafts";
import { countEditorDrafts } from "./editorDrafts";
import { useOutbox } from "./outbox";

/** Each says how many of its things exist only on this phone. */
const COUNTERS: (() => number | Promise<number>)[] = [
  () => useOutbox.getState().errands.length,
  countUnsentDrafts,
  countEditorDrafts,
];

/** What signing out would lose. */
export async function countUnsentWork(): Promise<number> {
  const counts = await Promise.all(COUNTERS.map(async (count) => count()));
  return counts.reduce((sum, count) => sum + count, 0);
}
