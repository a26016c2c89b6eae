// PLACEHOLDER
import type { FieldProps } from "./FieldFrame";
export const FileField = (
  _props: FieldProps<string | null> & { accepts: "document" | "image" | "any" },
): null => null;
