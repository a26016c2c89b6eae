import type { Post } from "@tribal-news/contract";
import type { FieldValues } from "react-hook-form";
import { type Shelf, shelf } from "./savedWork";
import { currentOwner } from "./session";

/** The changed fields by name, with the post that they are changes to, if there is one. */
export type EditorDraft = FieldValues & { editedPost?: Post };

/** What the signed-in account has changed in the console's editors and not yet sent. */
export const editorDrafts = (): Shelf<EditorDraft> => shelf(currentOwner(), "editor");

export const countEditorDrafts = async (): Promise<number> =>
  (await editorDrafts().readAll()).length;

export const postDraftId = (postId: string = "new"): string => `post:${postId}`;

/** The posts with unsent changes, a new one first. */
export async function unsentPosts(): Promise<EditorDraft[]> {
  const fresh = await editorDrafts().read(postDraftId());
  const edits = (await editorDrafts().readAll()).filter(({ editedPost }) => editedPost);
  return fresh ? [fresh, ...edits] : edits;
}
