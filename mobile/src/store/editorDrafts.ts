import type { FieldValues } from "react-hook-form";
import { type Shelf, shelf } from "./savedWork";
import { currentOwner } from "./session";

/** What the signed-in account has changed in the console's editors and not yet sent. */
export const editorDrafts = (): Shelf<FieldValues> => shelf(currentOwner(), "editor");

export const countEditorDrafts = async (): Promise<number> =>
  (await editorDrafts().readAll()).length;
